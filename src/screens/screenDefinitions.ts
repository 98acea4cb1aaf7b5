import type {ScreenDefinition} from '../services';
import type {RouteName} from './routes';

/** Every form is a modal, so no back gesture can bypass its question about unsaved changes. */
export const SCREEN_DEFINITIONS: Record<RouteName, ScreenDefinition> = {
  Welcome: {presentation: 'bare', title: 'Welcome'},
  Flights: {presentation: 'tab', title: 'Flights'},
  Settings: {presentation: 'tab', title: 'Settings'},
  Profile: {presentation: 'modal', title: 'Profile'},
  DescriptorLibrary: {presentation: 'push', title: 'Descriptor library'},
  DescriptorForm: {presentation: 'modal', title: 'Add descriptor'},
  FlightForm: {presentation: 'modal', title: 'New flight'},
  FlightDetail: {presentation: 'push', title: 'Flight'},
  FlightSummary: {presentation: 'push', title: 'Summary'},
  FlightExport: {presentation: 'push', title: 'Hand in'},
  EntryOrder: {presentation: 'modal', title: 'Reorder entries', closeLabel: 'Done'},
  EntryImport: {presentation: 'modal', title: 'Add a list'},
  EntrySetup: {presentation: 'modal', title: 'Entry setup'},
  EntryDetails: {presentation: 'modal', title: 'Edit entry'},
  StylePicker: {presentation: 'modal', title: 'Choose a style'},
  Tasting: {presentation: 'push', title: 'Entry'},
  DescriptorSearch: {presentation: 'modal', title: 'Find a descriptor', closeLabel: 'Done'},
  Review: {presentation: 'push', title: 'Review'},
  SetTotal: {presentation: 'modal', title: 'Set total'},
  ExportPreview: {presentation: 'push', title: 'Scoresheet'},
};
