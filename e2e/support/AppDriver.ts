import type {Locator, Page} from 'playwright-core';
import type {Device} from './devices';

/** A string matches a whole accessible name, or any part of a text. */
type TextMatcher = string | RegExp;

/** Longer than the 50 ms between two render batches of a FlatList. */
const IDLE_INTERVAL_MS = 60;
const SCROLL_STEP = 800;
const SWIPE_DISTANCE = 140;
const SWIPE_STEP = 20;

/** Runs in the page. Resolves after `intervalMs` and three frames without a DOM mutation. */
async function waitForIdleDocument(intervalMs: number): Promise<void> {
  let idleFrameCount = 0;
  let mutationTime = performance.now();
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
    mutationTime = performance.now();
  });
  observer.observe(document, {subtree: true, childList: true, attributes: true, characterData: true});
  while (idleFrameCount++ < 3 || performance.now() - mutationTime < intervalMs) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Runs in the page. Returns false if the visible screen is already scrolled to its end. */
function scrollContent(distance: number): boolean {
  return [...document.querySelectorAll('.screen:not([hidden]) main div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .some(element => {
      const previousOffset = element.scrollTop;
      element.scrollTop = Math.min(element.scrollHeight, previousOffset + distance);
      return element.scrollTop > previousOffset;
    });
}

/** Operates the visible screen through roles and accessible names. */
export class AppDriver {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: TextMatcher): Locator {
    return this.page.getByRole(role, {name, exact: true});
  }

  /** The first visible element that contains `text`. */
  getText(text: TextMatcher): Locator {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  /** Presses each button in order. */
  async pressButtons(...names: TextMatcher[]): Promise<void> {
    for (const name of names) {
      await this.getControl('button', name).click();
    }
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.page.locator('dialog').getByRole('button', {name, exact: true}).click();
  }

  async selectOption(groupName: string, name: TextMatcher): Promise<void> {
    await this.getControl('radiogroup', groupName).getByRole('radio', {name, exact: true}).click();
  }

  async selectStep(sectionLabel: string): Promise<void> {
    await this.getControl('tab', new RegExp(`^${sectionLabel},`)).click();
  }

  async toggleCheckbox(name: TextMatcher): Promise<void> {
    await this.getControl('checkbox', name).click();
  }

  async fillFields(textsByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.getControl('textbox', label).fill(text);
    }
  }

  /** Presses `buttonName`, and answers the file picker that it opens. */
  async pickFile(buttonName: TextMatcher, content: string | Uint8Array): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressButtons(buttonName)]);
    await chooser.setFiles({name: 'picked.txt', mimeType: 'text/plain', buffer: Buffer.from(content)});
  }

  async swipeLeft(rowName: TextMatcher): Promise<void> {
    const row = this.getControl('button', rowName);
    await row.scrollIntoViewIfNeeded();
    const {x, y, width, height} = await getBounds(row);
    // Touch events, because the release of a mouse drag would also click the row.
    const session = await this.page.context().newCDPSession(this.page);
    for (let distance = 0; distance <= SWIPE_DISTANCE; distance += SWIPE_STEP) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{x: x + width - SWIPE_STEP - distance, y: y + height / 2}],
      });
    }
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await session.detach();
    await this.waitUntilIdle();
  }

  async scrollToTop(locator: Locator): Promise<void> {
    await locator.evaluate(element => {
      (element as HTMLElement).style.scrollMarginTop = '24px';
      element.scrollIntoView({block: 'start'});
    });
  }

  /** Repeats the scroll until a virtualized list has rendered its last row. */
  async scrollToEnd(): Promise<void> {
    do {
      await this.waitUntilIdle();
    } while (await this.page.evaluate(scrollContent, Number.MAX_SAFE_INTEGER));
  }

  /** Scrolls a virtualized list until it renders `row`. */
  async scrollUntilRendered(row: Locator): Promise<void> {
    do {
      await this.waitUntilIdle();
    } while ((await row.count()) === 0 && (await this.page.evaluate(scrollContent, SCROLL_STEP)));
  }

  /** Sets an option of preview/options.ts. */
  async setPreviewOption(name: string, value: string): Promise<void> {
    await this.page.evaluate(
      option => {
        const options = new URLSearchParams(location.hash.slice(1));
        options.set(option.name, option.value);
        location.hash = options.toString();
      },
      {name, value},
    );
  }

  async setDevice({width, height, fontScale}: Device): Promise<void> {
    await this.page.setViewportSize({width, height});
    await this.setPreviewOption('fontScale', String(fontScale));
    await this.waitUntilIdle();
  }

  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await this.page.emulateMedia({colorScheme});
    await this.waitUntilIdle();
  }

  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(waitForIdleDocument, IDLE_INTERVAL_MS);
  }
}

export async function getBounds(locator: Locator): Promise<{x: number; y: number; width: number; height: number}> {
  const bounds = await locator.boundingBox();
  if (bounds === null) {
    throw new Error(`${locator} is not visible.`);
  }
  return bounds;
}
