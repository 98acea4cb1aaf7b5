import {CachesDirectoryPath, exists, readDir, readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {errorCodes as viewerErrorCodes, viewDocument} from '@react-native-documents/viewer';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {DeliveryResult, DocumentService, PickResult, StoredFile} from '../services';
import {EXPORT_DIRECTORY} from './directories';
import {copyToShareCache} from './files';
import {convertPathToUrl, convertUrlToPath, getFileName, getParentDirectory, resolvePath} from './paths';

const LOCAL_COPY_NAME = 'picked-file';

function getExportUrl(path: string): string {
  return convertPathToUrl(resolvePath(EXPORT_DIRECTORY, path));
}

/** Returns a rejection handler that resolves `result` for the error `code` and rethrows any other error. */
function mapErrorCode<const Result>(code: string, result: Result): (error: unknown) => Result {
  return error => {
    if (isErrorWithCode(error) && error.code === code) {
      return result;
    }
    throw error;
  };
}

async function shareFile({path, mimeType}: StoredFile): Promise<DeliveryResult> {
  const isAndroid = Platform.OS === 'android';
  // The library's Android file provider serves only the cache directory.
  const url = isAndroid ? convertPathToUrl(await copyToShareCache(path)) : getExportUrl(path);
  // Without an `anchor` the library centers the iPad popover on the screen.
  const {success} = await Share.open({url, type: mimeType, failOnCancel: false});
  if (success) {
    return 'completed';
  }
  return isAndroid ? 'unconfirmed' : 'cancelled';
}

async function saveFile({path, mimeType}: StoredFile): Promise<DeliveryResult> {
  // Without `copy`, iOS moves the file out of the app.
  const options = {sourceUris: [getExportUrl(path)], fileName: getFileName(path), mimeType, copy: true};
  const [savedDocument] = await saveDocuments(options);
  if (!savedDocument || savedDocument.error) {
    throw new Error(`Saving "${path}" failed: ${savedDocument?.error ?? 'the result is empty'}`);
  }
  return 'completed';
}

async function viewFile({path, mimeType}: StoredFile): Promise<'opened'> {
  await viewDocument({uri: getExportUrl(path), mimeType});
  return 'opened';
}

async function readLocalCopy(uri: string, maxByteCount: number): Promise<PickResult> {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: LOCAL_COPY_NAME}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`Copying "${uri}" failed: ${copy.copyError}`);
  }
  const path = convertUrlToPath(copy.localUri);
  try {
    // An Android document provider need not report a size to the picker.
    if ((await stat(path)).size > maxByteCount) {
      return {status: 'tooLarge'};
    }
    return {status: 'picked', bytes: toByteArray(await readFile(path, 'base64'))};
  } finally {
    // `keepLocalCopy` creates one directory for each call.
    await unlink(getParentDirectory(path));
  }
}

/** Removes the copy of a picked file, which can be a whole backup, that a kill during `readLocalCopy` left behind. */
export async function removeLocalCopies(): Promise<void> {
  for (const {path} of await readDir(CachesDirectoryPath)) {
    if (await exists(`${path}/${LOCAL_COPY_NAME}`)) {
      await unlink(path);
    }
  }
}

async function pickFile(maxByteCount: number): Promise<PickResult> {
  const [pickedDocument] = await pick({mode: 'import'});
  if (!pickedDocument) {
    return {status: 'cancelled'};
  }
  if ((pickedDocument.size ?? 0) <= maxByteCount) {
    return readLocalCopy(pickedDocument.uri, maxByteCount);
  }
  // On iOS `uri` is a temporary copy; on Android it is the user's own file.
  if (Platform.OS === 'ios') {
    await unlink(convertUrlToPath(pickedDocument.uri));
  }
  return {status: 'tooLarge'};
}

export const documents: DocumentService = {
  shareFile,
  saveFile: file => saveFile(file).catch(mapErrorCode(errorCodes.OPERATION_CANCELED, 'cancelled')),
  viewFile: file => viewFile(file).catch(mapErrorCode(viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE, 'noViewer')),
  pickFile: maxByteCount =>
    pickFile(maxByteCount).catch(mapErrorCode(errorCodes.OPERATION_CANCELED, {status: 'cancelled'})),
};
