import {strFromU8} from 'fflate';
import {readPdf} from '../readPdf';
import {getVisibleScreen, pressBack, pressButton} from '../renderApp';
import {REVIEWED} from '../seed';
import {
  launchEntry,
  launchFlight,
  listEntryRows,
  openEntry,
  pressCheckbox,
  queryRole,
  queryText,
  selectOption,
  shareFlight,
  shareSheet,
  typeText,
} from './screenActions';

async function launchPreview(profile = {}) {
  const services = await launchEntry(REVIEWED, {}, profile);
  await pressButton('Export');
  return services;
}

/** Returns from the preview to Review and reads the state in its subtitle. */
async function readEntryState() {
  await pressBack();
  return queryText(/ · 21A American IPA$/).props.children.split(' · ')[0];
}

describe('the export preview', () => {
  test('shows the sheet and its file name before sharing', async () => {
    await launchPreview();

    expect(queryRole('img', 'Scoresheet of entry 101, total 47')).toBeOnTheScreen();
    expect(queryText('101-dana-reyes.pdf')).toBeOnTheScreen();
  });

  test.each([
    ['Share', 'sharedFiles'],
    ['Save to files', 'savedFiles'],
  ])('marks the entry exported after %s', async (buttonName, listName) => {
    const {documents} = await launchPreview();

    await pressButton(buttonName);

    expect(documents[listName]).toMatchObject([{name: '101-dana-reyes.pdf', mimeType: 'application/pdf'}]);
    expect(await readEntryState()).toBe('Exported');
  });

  test('shows "Could not save PDF" and changes nothing when the write fails', async () => {
    const {documents, files, storage} = await launchPreview();
    const storedValues = new Map(storage.values);
    jest.spyOn(files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Share');

    expect(queryText('Could not save PDF')).toBeOnTheScreen();
    expect(documents.sharedFiles).toEqual([]);
    expect(storage.values).toEqual(storedValues);
    expect(await readEntryState()).toBe('Reviewed');
  });

  test('leaves the entry reviewed when the share is cancelled', async () => {
    const {documents, dialogs} = await launchPreview();
    documents.shareResult = 'cancelled';

    await pressButton('Share');

    expect(dialogs.confirmations).toEqual([]);
    expect(await readEntryState()).toBe('Reviewed');
  });

  test.each([
    ['Yes', 'Exported'],
    ['No', 'Reviewed'],
  ])('asks about an unconfirmed share, and the answer %s leaves the entry %s', async (answer, expectedState) => {
    const {documents, dialogs} = await launchPreview();
    documents.shareResult = 'unconfirmed';
    dialogs.answer = answer === 'Yes';

    await pressButton('Share');

    expect(dialogs.confirmations).toMatchObject([{title: 'Did the scoresheet go out?', confirmLabel: 'Yes'}]);
    expect(await readEntryState()).toBe(expectedState);
  });

  test('opens the PDF in the viewer without marking the entry exported', async () => {
    const {documents} = await launchPreview();

    await pressButton('Open the PDF');

    expect((await readPdf(documents.viewedFiles[0].bytes)).title).toBe('Scoresheet 101');
    expect(await readEntryState()).toBe('Reviewed');
  });

  test('reports a missing PDF viewer', async () => {
    const {documents} = await launchPreview();
    documents.viewResult = 'noViewer';

    await pressButton('Open the PDF');

    expect(queryText('No PDF viewer on this device')).toBeOnTheScreen();
  });

  test('asks for a missing name instead of sharing', async () => {
    const {documents, dialogs} = await launchPreview({name: ''});

    await pressButton('Share');

    expect(dialogs.confirmations).toMatchObject([{title: 'Add your name first'}]);
    expect(queryRole('button', 'Save profile')).toBeOnTheScreen();
    expect(documents.sharedFiles).toEqual([]);
  });
});

test('editing an exported entry returns it to reviewed', async () => {
  await shareSheet(await launchEntry(REVIEWED));
  await pressBack();

  await typeText('Aroma comment', 'A second thought.');

  expect(queryText('Reviewed · 21A American IPA')).toBeOnTheScreen();
});

describe('Hand in', () => {
  test('shows its progress while it builds the ZIP', async () => {
    await launchFlight({entries: [REVIEWED, REVIEWED]});

    await pressButton('Export 2');
    await pressButton('Share');

    expect(queryRole('progressbar', '0 of 2 scoresheets ready')).toBeOnTheScreen();
  });

  test('marks nothing exported when the write fails', async () => {
    const {files} = await launchFlight({entries: [REVIEWED, REVIEWED]});
    jest.spyOn(files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await shareFlight();

    expect(queryText('Could not save ZIP')).toBeOnTheScreen();
    await pressBack();
    expect(listEntryRows()).toEqual(Array(2).fill(expect.stringContaining('Reviewed')));
  });

  test('switches the listed files to upload names', async () => {
    await launchFlight({entries: [REVIEWED]});
    await pressButton('Export 1');

    await pressCheckbox(/^Name files by entry number only/);

    expect(queryText('000101.pdf')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  async function launchSummary(entries) {
    const services = await launchFlight({entries});
    await pressButton(/Summary/);
    return services;
  }

  function listRanking() {
    const ranks = getVisibleScreen().getAllByRole('img', {name: /^Rank|^Not ranked/});
    const entryNumbers = getVisibleScreen().getAllByText(/^10\d$/);
    return ranks.map((rank, index) => `${entryNumbers[index].props.children}: ${rank.props['aria-label']}`);
  }

  test('ranks by total, shows ties and lists an unscored entry last', async () => {
    await launchSummary([{}, ...[30, 38, 30].map(total => ({...REVIEWED, total}))]);

    expect(listRanking()).toEqual(['103: Rank 1', '102: Rank 2, tied', '104: Rank 2, tied', '101: Not ranked']);
  });

  test('ranks by the agreed score where there is one', async () => {
    await launchFlight({entries: [38, 36].map(total => ({...REVIEWED, total}))});
    await openEntry('102');
    await typeText('Agreed score', '40');
    await pressBack();

    await pressButton(/Summary/);

    expect(listRanking()).toEqual(['102: Rank 1', '101: Rank 2']);
  });

  test('sets a place that prints on the sheet', async () => {
    const services = await launchSummary([REVIEWED]);

    await pressButton('Place, entry 101');
    await selectOption('Place of entry 101', '2nd place');
    await pressBack();
    await openEntry();

    expect((await shareSheet(services)).text).toContain('2nd place');
  });

  test('warns when two entries have the same place', async () => {
    await launchSummary([REVIEWED, REVIEWED]);

    for (const entryNumber of ['101', '102']) {
      await pressButton(`Place, entry ${entryNumber}`);
      await selectOption(`Place of entry ${entryNumber}`, '1st place');
    }

    expect(queryText('101 and 102 share 1st place.')).toBeOnTheScreen();
  });

  test('exports as a PDF', async () => {
    const {documents} = await launchSummary([REVIEWED]);

    await pressButton('Share');

    expect(documents.sharedFiles).toMatchObject([{name: 'table-3-summary-dana-reyes.pdf'}]);
    expect((await readPdf(documents.sharedFiles[0].bytes)).text).toContain('101 21A American IPA 47');
  });

  test('exports as a CSV', async () => {
    const {documents} = await launchSummary([REVIEWED]);

    await selectOption('Export as', 'CSV');
    await pressButton('Save to files');

    expect(documents.savedFiles).toMatchObject([{name: 'table-3-summary-dana-reyes.csv'}]);
    expect(strFromU8(documents.savedFiles[0].bytes)).toContain('21A American IPA');
  });
});
