import {FakeStorage} from '../../test/fakes/FakeStorage';
import {throwDiskError} from '../../test/faults/device';
import {AtomicStorage} from './AtomicStorage';

/** Leaves a transaction whose first change is in `storage`, because its second change and its rollback failed. */
function interruptTransaction() {
  const storage = new FakeStorage([['a', 'old']]);
  const atomicStorage = new AtomicStorage(storage);
  const setValue = (key, value) => storage.values.set(key, value);
  const spy = jest.spyOn(storage, 'set').mockImplementation(throwDiskError);
  spy.mockImplementationOnce(setValue).mockImplementationOnce(setValue);
  expect(() =>
    atomicStorage.writeChanges([
      {key: 'a', text: 'new'},
      {key: 'b', text: 'new'},
    ]),
  ).toThrow('ENOSPC');
  return {storage, atomicStorage, spy};
}

test('writeChanges makes one call for one change', () => {
  const storage = new FakeStorage();
  const spy = jest.spyOn(storage, 'set');

  new AtomicStorage(storage).writeChanges([{key: 'a', text: 'new'}]);

  expect(spy.mock.calls).toEqual([['a', 'new']]);
});

test('readText returns the previous value after a failed rollback', () => {
  const {storage, atomicStorage} = interruptTransaction();

  expect([storage.values.get('a'), atomicStorage.readText('a')]).toEqual(['new', 'old']);
});

test('readText returns the previous value after a launch whose rollback fails too', () => {
  const atomicStorage = new AtomicStorage(interruptTransaction().storage);

  atomicStorage.loadJournal(() => 'time');

  expect(atomicStorage.readText('a')).toBe('old');
});

test('writeChanges completes a pending rollback before it writes', () => {
  const {storage, atomicStorage, spy} = interruptTransaction();
  spy.mockRestore();

  atomicStorage.writeChanges([{key: 'a', text: 'newest'}]);

  expect([...storage.values]).toEqual([['a', 'newest']]);
});
