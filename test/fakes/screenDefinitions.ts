import type {NavigationConfig} from '../../src/services';

/** The routes that the navigation tests visit, independent of the app's own table. */
export const SCREEN_DEFINITIONS = {
  Welcome: {presentation: 'bare', title: 'Welcome'},
  Flights: {presentation: 'tab', title: 'Flights'},
  Settings: {presentation: 'tab', title: 'Settings'},
  FlightDetail: {presentation: 'push', title: 'Flight'},
  Tasting: {presentation: 'push', title: 'Entry'},
  StylePicker: {presentation: 'push', title: 'Style'},
  EntrySetup: {presentation: 'modal', title: 'New entry'},
} as NavigationConfig['screens'];
