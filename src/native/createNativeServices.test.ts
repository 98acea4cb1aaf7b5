import {fileModule, keepAwakeModule} from '../../test/fakes/nativeModules';
import {createNativeServices} from './createNativeServices';

jest.mock('react-native-nitro-modules', () => ({}));

test('createNativeServices excludes the parent of the storage and export directories from iCloud backup', () => {
  createNativeServices();

  expect(fileModule.mkdir).toHaveBeenCalledWith('/My App/Documents/data', {NSURLIsExcludedFromBackupKey: true});
});

test.each(['activate', 'deactivate'] as const)('keepAwake.%s calls the native module', method => {
  createNativeServices().keepAwake[method]();

  expect(keepAwakeModule[method]).toHaveBeenCalledTimes(1);
});

test('createId returns a version 4 UUID', () => {
  expect(createNativeServices().createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
