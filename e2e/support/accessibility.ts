import axe from 'axe-core';
import type {Page} from 'playwright-core';

/** Returns one line for each element of the visible screen that violates an axe-core rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // Serializing the passed checks would take longer than running them.
  return page.evaluate<string[]>(`
    axe.run({resultTypes: ['violations']}).then(({violations}) =>
      violations.flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => [id, html, failureSummary].join(' | '))))`);
}
