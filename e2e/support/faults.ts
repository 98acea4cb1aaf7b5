// Each function runs in the page, and changes the browser API behind one of the preview's services.

export function failStorageAccess(): void {
  Object.defineProperty(window, 'localStorage', {
    get() {
      throw new Error('Injected storage failure');
    },
  });
}

export function failStorageWrites(): void {
  Storage.prototype.setItem = () => {
    throw new Error('Injected write failure');
  };
}

export function failFileWrites(): void {
  Cache.prototype.put = () => Promise.reject(new Error('Injected write failure'));
}

export function failFileRemovals(): void {
  Cache.prototype.keys = () => Promise.reject(new Error('Injected removal failure'));
}

export function suspendFileWrites(): void {
  Cache.prototype.put = () => new Promise(() => undefined);
}

export function failFileReads(): void {
  File.prototype.arrayBuffer = () => Promise.reject(new Error('Injected read failure'));
}

export function suspendFileReads(): void {
  File.prototype.arrayBuffer = () => new Promise(() => undefined);
}

export function removePdfViewer(): void {
  window.open = () => null;
}

/** Drops timeouts of 2 seconds or more, which only the toasts use, so that a toast stays for the whole test. */
export function disableToastTimeout(): void {
  const scheduleTimeout = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
      delayMs >= 2000 ? 0 : scheduleTimeout(handler, delayMs, ...args),
  });
}
