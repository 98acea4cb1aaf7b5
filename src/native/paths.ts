const FILE_SCHEME = 'file://';

/** Throws unless `relativePath` names something inside `directory`. */
export function resolvePath(directory: string, relativePath: string): string {
  if (relativePath.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`Path "${relativePath}" has an empty, "." or ".." segment.`);
  }
  return `${directory}/${relativePath}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function convertPathToUrl(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function convertUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
