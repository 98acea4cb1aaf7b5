import {ENTRY_SETUP_SCENARIOS} from './entrySetupScenarios';
import {EXPORT_SCENARIOS} from './exportScenarios';
import {FLIGHT_SCENARIOS} from './flightScenarios';
import {IMPORT_SCENARIOS} from './importScenarios';
import {PROFILE_SCENARIOS} from './profileScenarios';
import {REVIEW_SCENARIOS} from './reviewScenarios';
import type {Scenario} from './scenario';
import {SETTINGS_SCENARIOS} from './settingsScenarios';
import {TASTING_SCENARIOS} from './tastingScenarios';

export const SCENARIOS: Scenario[] = [
  ...PROFILE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FLIGHT_SCENARIOS,
  ...ENTRY_SETUP_SCENARIOS,
  ...IMPORT_SCENARIOS,
  ...TASTING_SCENARIOS,
  ...REVIEW_SCENARIOS,
  ...EXPORT_SCENARIOS,
];
