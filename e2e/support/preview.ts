import {after, before, type TestContext} from 'node:test';
import type {Browser} from 'playwright-core';
import {launchChromium} from '../../scripts/launchChromium';
import {AppDriver} from './AppDriver';
import {DEVICES} from './devices';
import {serveBundle, TEST_BUNDLE_DIRECTORY, type PreviewServer} from './previewServer';
import {buildStorage, START_TIME, type Seed} from './seededStorage';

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
  /** Opens the app on a phone, in a new browser profile. */
  launchApp(options?: LaunchOptions): Promise<AppDriver>;
  close(): Promise<void>;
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

async function launchApp(browser: Browser, url: string, {seed, initScript}: LaunchOptions = {}): Promise<AppDriver> {
  const {width, height} = DEVICES.phone;
  const page = await browser.newPage({
    viewport: {width, height},
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const app = new AppDriver(page);
  await page.clock.setSystemTime(START_TIME);
  // tsx wraps named functions in its `__name` helper, also those that Playwright sends to the page.
  await page.addInitScript('globalThis.__name = target => target');
  await page.addInitScript(initializePage, seed ? await buildStorage(seed) : []);
  if (initScript) await page.addInitScript(initScript);
  await page.goto(url, {timeout: LOAD_TIMEOUT_MS});
  await page.getByRole('main').waitFor({timeout: LOAD_TIMEOUT_MS});
  return app;
}

/** Starts Chromium. Closing the result also closes `server`. */
export async function startPreview(server: PreviewServer): Promise<Preview> {
  const browser = await launchChromium().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  return {
    launchApp: options => launchApp(browser, server.url, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/**
 * Shares one preview between the tests of a file. The returned function launches an app that closes with the test, and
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
    const app = await preview.launchApp(options);
    testContext.after(async () => {
      const [pageError] = await app.page.pageErrors();
      await app.page.close();
      if (pageError) throw pageError;
    });
    return app;
  };
}
