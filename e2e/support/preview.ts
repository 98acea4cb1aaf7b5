import {after, before, type TestContext} from 'node:test';
import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {launchChromium} from '../../scripts/launchChromium';

export const PHONE_VIEWPORT = {width: 390, height: 844};
const ACTION_TIMEOUT_MS = 15_000;
// The first load also compiles the dependencies.
const LOAD_TIMEOUT_MS = 180_000;

export interface Preview {
  /** Opens the app in a new browser profile, which starts with empty storage. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

async function openPage(browser: Browser, url: string, options?: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({viewport: PHONE_VIEWPORT, locale: 'en-US', ...options});
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(url, {timeout: LOAD_TIMEOUT_MS});
  await page.getByRole('main').waitFor();
  return page;
}

/** Starts Chromium, and the preview on a free loopback port. */
export async function startPreview(): Promise<Preview> {
  const {createServer} = await import('vite');
  const browser = await launchChromium();
  const server = await createServer({
    configFile: 'preview/vite.config.mts',
    // A separate dependency cache leaves a running `npm run dev` intact.
    cacheDir: '../node_modules/.vite-e2e',
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null},
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL.');
  return {
    openPage: options => openPage(browser, url, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/**
 * Shares one preview between the tests of a file. The returned function opens a page that closes with the test, and
 * fails the test on an uncaught error in the page.
 */
export function setUpPreview(): (testContext: TestContext, options?: BrowserContextOptions) => Promise<Page> {
  let preview: Preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());
  return async (testContext, options) => {
    const page = await preview.openPage(options);
    testContext.after(async () => {
      const [pageError] = await page.pageErrors();
      await page.close();
      if (pageError) throw pageError;
    });
    return page;
  };
}
