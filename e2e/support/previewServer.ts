const CONFIG_FILE = 'preview/vite.config.mts';
// The output directories are relative to the Vite root, preview/.
export const TEST_BUNDLE_DIRECTORY = '../build/e2e-bundle';
export const SCREENSHOT_BUNDLE_DIRECTORY = '../build/screenshot-bundle';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function wrapViteServer(server: {resolvedUrls: {local: string[]} | null; close(): Promise<void>}): PreviewServer {
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL.');
  }
  return {url, close: () => server.close()};
}

/** Bundles the preview into one file, which loads several times faster than the development server's modules. */
export async function buildBundle(outDir: string): Promise<void> {
  // React's development build reports the console errors that the tests check for.
  process.env.NODE_ENV = 'development';
  const {build} = await import('vite');
  await build({configFile: CONFIG_FILE, mode: 'development', logLevel: 'error', build: {outDir, emptyOutDir: true}});
}

/** Serves the output of `buildBundle` on a free loopback port. */
export async function serveBundle(outDir: string): Promise<PreviewServer> {
  const {preview} = await import('vite');
  return wrapViteServer(await preview({configFile: CONFIG_FILE, build: {outDir}, preview: {port: 0}}));
}

/** Starts the server of `npm run dev` on a free loopback port. */
export async function startDevelopmentServer(): Promise<PreviewServer> {
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: CONFIG_FILE,
    // A separate dependency cache leaves a running `npm run dev` intact.
    cacheDir: '../node_modules/.vite-e2e',
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null},
  });
  return wrapViteServer(await server.listen());
}
