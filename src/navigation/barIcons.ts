import type {TopBarIcon} from '../services';
import type {TABS} from './tabs';

/** The name of a PNG in `icons/`, which `npm run generate:icons` renders. */
export type BarIcon = TopBarIcon | (typeof TABS)[number]['icon'] | 'back' | 'close';
