import axe from 'axe-core';
import type {Page} from 'playwright-core';

/** Runs in the page, where `axe` is a global. */
async function runAxe(): Promise<string[]> {
  const isPartlyHidden = (element: Element): Promise<boolean> =>
    new Promise(resolve => {
      new IntersectionObserver(([entry]) => resolve(entry !== undefined && entry.intersectionRatio < 0.99)).observe(
        element,
      );
    });

  const {violations} = await (window as unknown as {axe: typeof axe}).axe.run({
    resultTypes: ['violations'],
    elementRef: true,
  });
  const lines: string[] = [];
  for (const {id, nodes} of violations) {
    for (const {element, html, failureSummary} of nodes) {
      // Of a row that is partly scrolled or swiped away, this rule compares only the visible words with the label.
      const isFalsePositive = id === 'label-content-name-mismatch' && element && (await isPartlyHidden(element));
      if (!isFalsePositive) {
        lines.push([id, html, failureSummary].join(' | '));
      }
    }
  }
  return lines;
}

/** Returns one line for each element of the visible screen that violates an axe-core rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(runAxe);
}
