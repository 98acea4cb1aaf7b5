import {copyFile, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import type {FileService} from '../services';
import {EXPORT_DIRECTORY, SHARE_CACHE_DIRECTORY} from './directories';
import {getParentDirectory, resolvePath} from './paths';

/** Copies an exported file to the share cache and returns the absolute path of the copy. */
export async function copyToShareCache(path: string): Promise<string> {
  const cachePath = resolvePath(SHARE_CACHE_DIRECTORY, path);
  await mkdir(getParentDirectory(cachePath));
  await copyFile(resolvePath(EXPORT_DIRECTORY, path), cachePath);
  return cachePath;
}

export const files: FileService = {
  async writeFile(path, bytes) {
    const absolutePath = resolvePath(EXPORT_DIRECTORY, path);
    await mkdir(getParentDirectory(absolutePath));
    await writeFile(absolutePath, fromByteArray(bytes), 'base64');
  },
  async removePath(path) {
    for (const directory of [SHARE_CACHE_DIRECTORY, EXPORT_DIRECTORY]) {
      const absolutePath = resolvePath(directory, path);
      if (await exists(absolutePath)) {
        await unlink(absolutePath);
      }
    }
  },
};
