import type {FileService, StoredFile} from '../../src/services';

// Cache Storage holds binary files across reloads, outside localStorage's quota.
const CACHE_NAME = 'exports';

function getUrl(path: string): string {
  return `${location.origin}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function readFile({path, mimeType}: StoredFile): Promise<File> {
  const response = await caches.match(getUrl(path), {cacheName: CACHE_NAME});
  if (!response) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return new File([await response.blob()], path.slice(path.lastIndexOf('/') + 1), {type: mimeType});
}

export const files: FileService = {
  async writeFile(path, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getUrl(path), new Response(bytes.slice()));
  },
  async removePath(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({url}) => `${url}/`.startsWith(`${getUrl(path)}/`));
    await Promise.all(requests.map(request => cache.delete(request)));
  },
};
