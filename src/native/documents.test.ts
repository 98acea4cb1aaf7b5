import {Platform} from 'react-native';
import {deviceFiles, pickerModule, rejectWithCode, shareModule, viewerModule} from '../../test/fakes/nativeModules';
import {documents, removeLocalCopies} from './documents';
import {files} from './files';

const FILE = {path: 'flight/42.pdf', mimeType: 'application/pdf'};
const FILE_URL = 'file:///My%20App/Documents/data/exports/flight/42.pdf';

function setPlatform(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
}

beforeEach(() => setPlatform('ios'));

describe('shareFile', () => {
  beforeEach(() => files.writeFile(FILE.path, Uint8Array.of(1)));

  test.each([
    ['ios', true, 'completed'],
    ['ios', false, 'cancelled'],
    ['android', true, 'completed'],
    ['android', false, 'unconfirmed'],
  ] as const)('on %s with native success %s returns %s', async (platform, success, expectedResult) => {
    setPlatform(platform);
    shareModule.open.mockResolvedValueOnce({success, message: ''});

    expect(await documents.shareFile(FILE)).toBe(expectedResult);
  });

  test.each([
    ['ios', FILE_URL],
    ['android', 'file:///My%20App/Caches/exports/flight/42.pdf'],
  ] as const)('on %s shares %s', async (platform, expectedUrl) => {
    setPlatform(platform);
    shareModule.open.mockResolvedValueOnce({success: true});

    await documents.shareFile(FILE);

    const [{url, urls}] = shareModule.open.mock.calls[0];
    expect(urls ?? [url]).toEqual([expectedUrl]);
  });

  test('rejects when the share sheet fails', async () => {
    rejectWithCode(shareModule.open, 'activityError');

    await expect(documents.shareFile(FILE)).rejects.toThrow('activityError');
  });
});

describe('saveFile', () => {
  test('saves a copy under the name of the file', async () => {
    pickerModule.writeDocuments.mockResolvedValueOnce([{uri: 'file:///saved.pdf', error: null}]);

    expect(await documents.saveFile(FILE)).toBe('completed');
    expect(pickerModule.writeDocuments).toHaveBeenCalledWith({
      sourceUris: [FILE_URL],
      fileName: '42.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  test.each([
    ['ios', 'writeDocuments'],
    ['android', 'saveDocument'],
  ] as const)('on %s returns cancelled when %s is cancelled', async (platform, method) => {
    setPlatform(platform);
    rejectWithCode(pickerModule[method], 'OPERATION_CANCELED');

    expect(await documents.saveFile(FILE)).toBe('cancelled');
  });

  test.each([
    [[{uri: 'content://saved', error: 'No space left'}], 'No space left'],
    [[], 'the result is empty'],
  ])('rejects for the native result %j', async (nativeResult, expectedReason) => {
    pickerModule.writeDocuments.mockResolvedValueOnce(nativeResult);

    await expect(documents.saveFile(FILE)).rejects.toThrow(`Saving "flight/42.pdf" failed: ${expectedReason}`);
  });
});

describe('viewFile', () => {
  test('opens the file URL', async () => {
    expect(await documents.viewFile(FILE)).toBe('opened');
    expect(viewerModule.viewDocument.mock.calls[0][0]).toBe(FILE_URL);
  });

  test('returns noViewer when no app opens the type', async () => {
    rejectWithCode(viewerModule.viewDocument, 'UNABLE_TO_OPEN_FILE_TYPE');

    expect(await documents.viewFile(FILE)).toBe('noViewer');
  });

  test('rejects on any other error', async () => {
    rejectWithCode(viewerModule.viewDocument, 'NULL_PRESENTER');

    await expect(documents.viewFile(FILE)).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('pickFile', () => {
  function pickThreeByteFile(reportedSize: number | null) {
    pickerModule.pick.mockResolvedValueOnce([{uri: 'content://list.csv', size: reportedSize}]);
    pickerModule.keepLocalCopy.mockImplementationOnce(async () => {
      deviceFiles.set('/My App/Caches/uuid/import', 'AID/');
      return [{status: 'success', localUri: 'file:///My%20App/Caches/uuid/import'}];
    });
  }

  test('returns the bytes of a file of exactly maxByteCount', async () => {
    pickThreeByteFile(3);

    expect(await documents.pickFile(3)).toEqual({status: 'picked', bytes: Uint8Array.of(0, 128, 255)});
  });

  test('returns tooLarge for a large file whose provider reports no size', async () => {
    pickThreeByteFile(null);

    expect(await documents.pickFile(2)).toEqual({status: 'tooLarge'});
  });

  test.each([2, 3])('with maxByteCount %i leaves no copy', async maxByteCount => {
    pickThreeByteFile(null);

    await documents.pickFile(maxByteCount);

    expect([...deviceFiles.keys()]).toEqual([]);
  });

  test.each([
    ['ios', 'removes the temporary copy', []],
    ['android', "keeps the user's file", ['/picked/big list.csv']],
  ] as const)('on %s refuses a large file and %s', async (platform, _description, expectedPaths) => {
    setPlatform(platform);
    deviceFiles.set('/picked/big list.csv', 'AID/');
    pickerModule.pick.mockResolvedValueOnce([{uri: 'file:///picked/big%20list.csv', name: 'big list.csv', size: 3}]);

    expect(await documents.pickFile(2)).toEqual({status: 'tooLarge'});
    expect([...deviceFiles.keys()]).toEqual(expectedPaths);
  });

  test('returns cancelled when the picker is cancelled', async () => {
    rejectWithCode(pickerModule.pick, 'OPERATION_CANCELED');

    expect(await documents.pickFile(3)).toEqual({status: 'cancelled'});
  });

  test('returns cancelled for an empty selection', async () => {
    pickerModule.pick.mockResolvedValueOnce([]);

    expect(await documents.pickFile(3)).toEqual({status: 'cancelled'});
  });

  test('rejects when the copy fails', async () => {
    pickerModule.pick.mockResolvedValueOnce([{uri: 'content://list.csv', size: 3}]);
    pickerModule.keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'Offline'}]);

    await expect(documents.pickFile(3)).rejects.toThrow('Copying "content://list.csv" failed: Offline');
  });
});

test('removeLocalCopies removes a leftover copy of a picked file and keeps other cache files', async () => {
  deviceFiles.set('/My App/Caches/uuid/picked-file', 'AID/');
  deviceFiles.set('/My App/Caches/other/data', 'AID/');

  await removeLocalCopies();

  expect([...deviceFiles.keys()]).toEqual(['/My App/Caches/other/data']);
});
