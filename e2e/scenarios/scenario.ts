import type {AppDriver} from '../support/AppDriver';
import type {Device} from '../support/devices';
import {disableToastTimeout} from '../support/faults';
import type {LaunchOptions} from '../support/preview';

/** One state of one screen, shared by the screenshots and the checks of scenarios.test.ts. */
export interface Scenario extends LaunchOptions {
  name: string;
  /** Leads from launch to the state. */
  runSteps?(app: AppDriver): Promise<unknown>;
  /** Restores a scroll or swipe offset, which a change of device invalidates. */
  positionContent?(app: AppDriver): Promise<unknown>;
  /** Visible only once the state is reached. */
  expectedText: string | RegExp;
  expectedConsoleError?: RegExp;
}

export function getLaunchOptions({seed, initScript = disableToastTimeout}: Scenario): LaunchOptions {
  return {seed, initScript};
}

export async function enterScenario(app: AppDriver, scenario: Scenario): Promise<void> {
  await scenario.runSteps?.(app);
  await scenario.positionContent?.(app);
  await app.getText(scenario.expectedText).waitFor();
  await app.waitUntilIdle();
}

export async function showOnDevice(app: AppDriver, scenario: Scenario, device: Device): Promise<void> {
  await app.setDevice(device);
  if (scenario.positionContent) {
    await scenario.positionContent(app);
    await app.waitUntilIdle();
  }
}

export function scrollToText(text: string | RegExp): Scenario['positionContent'] {
  return app => app.scrollToTop(app.getText(text));
}

export function scrollToHeading(name: string): Scenario['positionContent'] {
  return app => app.scrollToTop(app.getControl('heading', name));
}

export function scrollToEnd(app: AppDriver): Promise<void> {
  return app.scrollToEnd();
}

/** Returns the steps that press each of `names`. */
export function pressButtons(...names: (string | RegExp)[]): Scenario['runSteps'] {
  return app => app.pressButtons(...names);
}

// The accessible names of the rows that lead to the seeded records.
export const FLIGHT_ROW = /^Table 3,/;
export const LONG_FLIGHT_ROW = /^Table 12,/;
export const ENTRY_ROW = /^Entry 1042,/;
export const LONG_ENTRY_ROW = /^Entry WM2027-00000,/;
export const CONTINUE_CARD = /^Continue with/;
