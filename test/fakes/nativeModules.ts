import {NativeModules} from 'react-native';

// Import this file before an adapter: the libraries' own JavaScript then runs on these native module stand-ins.

/** Base64 content by absolute path. */
export const deviceFiles = new Map<string, string>();
const directories = new Set<string>();

function createNativeError(code: string) {
  return Object.assign(new Error(code), {code});
}

export function rejectWithCode(method: jest.Mock, code: string) {
  method.mockRejectedValueOnce(createNativeError(code));
}

function listTree(path: string) {
  return [...deviceFiles.keys()].filter(filePath => `${filePath}/`.startsWith(`${path}/`));
}

function readFile(path: string) {
  const content = deviceFiles.get(path);
  if (content === undefined) {
    throw createNativeError('ENOENT');
  }
  return content;
}

function writeFile(path: string, content: string) {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw createNativeError('ENOENT');
  }
  deviceFiles.set(path, content);
}

export const fileModule = {
  getConstants: () => ({DocumentDirectoryPath: '/My App/Documents', CachesDirectoryPath: '/My App/Caches'}),
  mkdir: jest.fn(async (path: string) => void directories.add(path)),
  exists: async (path: string) => listTree(path).length > 0,
  async readDir(path: string) {
    const names = new Set(listTree(path).map(filePath => filePath.slice(path.length + 1).split('/')[0]));
    return [...names].map(name => ({name, path: `${path}/${name}`}));
  },
  stat: async (path: string) => ({size: atob(readFile(path)).length}),
  readFile: jest.fn(async (path: string) => readFile(path)),
  writeFile: jest.fn(async (path: string, content: string) => writeFile(path, content)),
  copyFile: async (sourcePath: string, targetPath: string) => writeFile(targetPath, readFile(sourcePath)),
  async unlink(path: string) {
    if (listTree(path).length === 0) {
      throw createNativeError('ENOENT');
    }
    listTree(path).forEach(filePath => deviceFiles.delete(filePath));
  },
};
export const shareModule = {getConstants: () => ({}), isBase64File: async () => false, open: jest.fn()};
export const pickerModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
export const viewerModule = {viewDocument: jest.fn()};
export const keepAwakeModule = {activate: jest.fn(), deactivate: jest.fn()};

Object.assign(NativeModules, {
  ReactNativeFs: fileModule,
  RNShare: shareModule,
  RNDocumentPicker: pickerModule,
  RNDocumentViewer: viewerModule,
  ReactNativeKCKeepAwake: keepAwakeModule,
});

afterEach(() => {
  deviceFiles.clear();
  directories.clear();
  jest.clearAllMocks();
});
