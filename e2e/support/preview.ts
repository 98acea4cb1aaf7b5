import {after, before, type TestContext} from 'node:test';
import type {Browser, Page} from 'playwright-core';
import {launchChromium} from '../../scripts/launchChromium';
import {AppDriver} from './AppDriver';
import {DEVICES} from './devices';
import {serveBundle, TEST_BUNDLE_DIRECTORY, type PreviewServer} from './previewServer';
import {buildStorage, START_TIME, type Seed} from './seededStorage';

const PHONE_VIEWPORT = {width: DEVICES.phone.width, height: DEVICES.phone.height};
const ACTION_TIMEOUT_MS = 20_000;
// The development server's first load also compiles the dependencies.
const LOAD_TIMEOUT_MS = 180_000;

export interface LaunchOptions {
  /** Without it, storage is empty. */
  seed?: Seed;
  /** Runs in the page before the app. */
  initScript?(): void;
}

export interface Preview {
  /** Opens the app on a phone in the light scheme, with no data but that of `options.seed`. */
  launchApp(options?: LaunchOptions): Promise<RunningApp>;
  close(): Promise<void>;
}

export interface RunningApp {
  app: AppDriver;
  /** Returns the page to the pool. */
  releasePage(): Promise<void>;
}

/** Runs in the page. A reload keeps what the app has stored since. */
function initializePage(storageEntries: [string, string][]): void {
  if (localStorage.length === 0) {
    storageEntries.forEach(([key, text]) => localStorage.setItem(key, text));
  }
  // An entry's id selects its phrasing, so ids are sequential.
  let idCount = localStorage.length;
  crypto.randomUUID = () => `00000000-0000-4000-9000-${String(++idCount).padStart(12, '0')}`;
}

async function createPage(browser: Browser): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in its `__name` helper, also those that Playwright sends to the page.
  await page.addInitScript('globalThis.__name = target => target');
  return page;
}

async function clearOriginData(page: Page, url: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const {origin} = new URL(url);
  await session.send('Storage.clearDataForOrigin', {origin, storageTypes: 'local_storage,cache_storage'});
  await session.detach();
}

/** Loads the app in `page`. Returns the function that restores the page's initial state. */
async function loadApp(page: Page, url: string, {seed, initScript}: LaunchOptions): Promise<() => Promise<void>> {
  await page.clock.setSystemTime(START_TIME);
  const scripts = [await page.addInitScript(initializePage, seed ? await buildStorage(seed) : [])];
  if (initScript) {
    scripts.push(await page.addInitScript(initScript));
  }
  await page.goto(url, {timeout: LOAD_TIMEOUT_MS});
  await page.getByRole('main').waitFor({timeout: LOAD_TIMEOUT_MS});
  await page.evaluate(`document.fonts.load('1em InterVariable')`);
  return async () => {
    await Promise.all(scripts.map(script => script.dispose()));
    await page.context().setOffline(false);
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.emulateMedia({colorScheme: 'light'});
    await clearOriginData(page, url);
    await page.clearPageErrors();
    page.removeAllListeners('console');
  };
}

/** Starts Chromium. Closing the result also closes `server`. */
export async function startPreview(server: PreviewServer): Promise<Preview> {
  const browser = await launchChromium().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  // A reused page keeps its renderer process and its compiled code.
  const idlePages: Page[] = [];
  return {
    async launchApp(options = {}) {
      const page = idlePages.pop() ?? (await createPage(browser));
      const app = new AppDriver(page);
      const resetPage = await loadApp(page, server.url, options);
      return {
        app,
        async releasePage() {
          await resetPage();
          idlePages.push(page);
        },
      };
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/**
 * Shares one preview between the tests of a file. The returned function launches an app for one test, and
 * fails the test on an uncaught error in the page.
 */
export function setUpPreview(
  startServer = () => serveBundle(TEST_BUNDLE_DIRECTORY),
): (testContext: TestContext, options?: LaunchOptions) => Promise<AppDriver> {
  let preview: Preview;
  before(async () => {
    preview = await startPreview(await startServer());
  });
  after(() => preview.close());
  return async (testContext, options) => {
    const {app, releasePage} = await preview.launchApp(options);
    testContext.after(async () => {
      const [pageError] = await app.page.pageErrors();
      await releasePage();
      if (pageError) {
        throw pageError;
      }
    });
    return app;
  };
}
