import {readFile} from 'node:fs/promises';
import type {Locator} from 'playwright-core';

/** Presses a Share or Save button and returns the file that the preview downloads. */
export async function downloadFile(button: Locator): Promise<{name: string; bytes: Uint8Array}> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return {name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path()))};
}
