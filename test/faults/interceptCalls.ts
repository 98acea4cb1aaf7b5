const METHODS = {
  storage: ['getString', 'set', 'remove', 'compact'],
  files: ['writeFile', 'removePath'],
  documents: ['shareFile', 'saveFile', 'pickFile'],
};

/**
 * Calls `intercept(methodName)` before each storage, file, share and picker call; an error that it throws fails the call.
 * Returns the function that removes the interception.
 */
export function interceptCalls(services, intercept) {
  const spies = Object.entries(METHODS).flatMap(([serviceName, methodNames]) =>
    methodNames.map(methodName => {
      const service = services[serviceName];
      const method = service[methodName].bind(service);
      const callMethod = (...args) => {
        intercept(methodName);
        return method(...args);
      };
      return jest
        .spyOn(service, methodName)
        .mockImplementation(serviceName === 'storage' ? callMethod : async (...args) => callMethod(...args));
    }),
  );
  return () => spies.forEach(spy => spy.mockRestore());
}
