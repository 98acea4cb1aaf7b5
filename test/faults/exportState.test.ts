import {setSectionComment} from '../../src/domain/results';
import {REVIEWED, seedServices} from '../seed';
import {getFirstEntry, readStoredState, throwDiskError} from './device';

function seedReviewedEntry() {
  const {services, stores} = seedServices({flights: [{entries: [REVIEWED]}]});
  return {services, stores, entry: getFirstEntry(stores)};
}

test.each([
  ['cancelled', true, 'reviewed'],
  ['unconfirmed', false, 'reviewed'],
  ['unconfirmed', true, 'exported'],
])('a share that is %s, with the answer %s, stores the state %s', async (shareResult, answer, expectedState) => {
  const {services, stores, entry} = seedReviewedEntry();
  services.documents.shareResult = shareResult;
  services.dialogs.answer = answer;

  await stores.exporter.exportSheet(entry, 'share');

  expect(readStoredState(services).flights[0].entries[0].state).toBe(expectedState);
});

test('an entry that is edited while the share sheet is open keeps the edit and stays reviewed', async () => {
  const {services, stores, entry} = seedReviewedEntry();
  jest.spyOn(services.documents, 'shareFile').mockImplementation(async () => {
    entry.applyEdit(record => setSectionComment(record, 'aroma', 'Late.'));
    return 'completed';
  });

  await stores.exporter.exportSheet(entry, 'share');

  expect([entry.state, entry.record.results.aroma.editedComment]).toEqual(['reviewed', 'Late.']);
});

test('a failed write after a share says that the file went out', async () => {
  const {services, stores, entry} = seedReviewedEntry();
  jest.spyOn(services.storage, 'set').mockImplementation(throwDiskError);

  await stores.exporter.exportSheet(entry, 'share');

  expect(stores.toasts.currentToast.message).toMatch(/^The file went out/);
});

test('a failed viewer shows an error', async () => {
  const {services, stores, entry} = seedReviewedEntry();
  jest.spyOn(services.documents, 'viewFile').mockRejectedValue(new Error('ENOENT'));

  await stores.exporter.viewSheet(entry);

  expect(stores.toasts.currentToast.title).toBe('Could not open PDF');
});
