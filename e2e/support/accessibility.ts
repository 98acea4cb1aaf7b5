import axe from 'axe-core';
import type {Page} from 'playwright-core';

/** Returns one line for each element of the visible screen that violates an axe-core rule. */
export async function findAccessibilityViolations(page: Page, skippedRuleIds: string[] = []): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const rules = Object.fromEntries(skippedRuleIds.map(id => [id, {enabled: false}]));
  // Serializing the passed checks would take longer than running them.
  return page.evaluate<string[]>(`
    axe.run({resultTypes: ['violations'], rules: ${JSON.stringify(rules)}}).then(({violations}) =>
      violations.flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => [id, html, failureSummary].join(' | '))))`);
}
