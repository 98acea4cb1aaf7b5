import type {DescriptorSection} from '../domain/sections';

interface FlightParams {
  flightId: string;
}

interface EntryParams extends FlightParams {
  entryId: string;
}

/** Routes carry ids and initial values, never records. An absent optional id opens the form for a new record. */
export type Route =
  | {name: 'Welcome'}
  | {name: 'Flights'}
  | {name: 'Settings'}
  | {name: 'Profile'}
  | {name: 'DescriptorLibrary'}
  | {name: 'DescriptorForm'; descriptorId?: string; section?: DescriptorSection; initialName?: string}
  | {name: 'FlightForm'; flightId?: string}
  | ({name: 'FlightDetail'} & FlightParams)
  | ({name: 'FlightSummary'} & FlightParams)
  | ({name: 'FlightExport'} & FlightParams)
  | ({name: 'EntryOrder'} & FlightParams)
  | ({name: 'EntryImport'} & FlightParams)
  | ({name: 'EntrySetup'; entryId?: string} & FlightParams)
  | ({name: 'EntryDetails'} & EntryParams)
  | ({name: 'StylePicker'} & FlightParams)
  | ({name: 'Tasting'} & EntryParams)
  | ({name: 'DescriptorSearch'} & EntryParams)
  | ({name: 'Review'} & EntryParams)
  | ({name: 'SetTotal'} & EntryParams)
  | ({name: 'ExportPreview'} & EntryParams);

export type RouteName = Route['name'];
