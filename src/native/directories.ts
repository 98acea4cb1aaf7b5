import {CachesDirectoryPath, DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';

const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
export const STORAGE_DIRECTORY = `${DATA_DIRECTORY}/mmkv`;
export const EXPORT_DIRECTORY = `${DATA_DIRECTORY}/exports`;
/** Mirrors `EXPORT_DIRECTORY` for the files that Android has shared. */
export const SHARE_CACHE_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Keeps the records and exported files out of iCloud. On Android the manifest disables backup. */
export function excludeDataFromBackup(): Promise<void> {
  return mkdir(DATA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}
