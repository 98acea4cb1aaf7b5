import {deviceFiles, fileModule, rejectWithCode} from '../../test/fakes/nativeModules';
import {copyToShareCache, files} from './files';

const BYTES = Uint8Array.of(0, 128, 255);

test('writeFile creates the parent directory and writes every byte value unchanged', async () => {
  await files.writeFile('flight/42.pdf', BYTES);

  expect([...deviceFiles]).toEqual([['/My App/Documents/data/exports/flight/42.pdf', 'AID/']]);
});

test('writeFile rejects when the disk is full', async () => {
  rejectWithCode(fileModule.writeFile, 'ENOSPC');

  await expect(files.writeFile('flight/42.pdf', BYTES)).rejects.toThrow('ENOSPC');
});

test('removePath removes a directory and its share cache copies, and keeps other directories', async () => {
  await files.writeFile('flight/42.pdf', BYTES);
  await files.writeFile('flight2/42.pdf', BYTES);
  await copyToShareCache('flight/42.pdf');

  await files.removePath('flight');

  expect([...deviceFiles.keys()]).toEqual(['/My App/Documents/data/exports/flight2/42.pdf']);
});

test('removePath resolves for a missing path', async () => {
  await expect(files.removePath('missing')).resolves.toBeUndefined();
});

test.each(['', '../mmkv', 'flight/..', '/flight'])('removePath rejects the path "%s"', async path => {
  await expect(files.removePath(path)).rejects.toThrow(`Path "${path}" has an empty, "." or ".." segment.`);
});
