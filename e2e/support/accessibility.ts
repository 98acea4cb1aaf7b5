import axe from 'axe-core';
import type {Page} from 'playwright-core';

/** Returns one line for each element of the visible screen that violates an axe-core rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}
