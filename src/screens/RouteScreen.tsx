import {observer} from 'mobx-react-lite';
import type {ComponentType, ReactElement} from 'react';
import {EmptyState} from '../components/EmptyState';
import type {EntryModel} from '../stores/EntryModel';
import type {FlightModel} from '../stores/FlightModel';
import {DescriptorFormScreen} from './DescriptorFormScreen';
import {DescriptorLibraryScreen} from './DescriptorLibraryScreen';
import {EntryImportScreen} from './entryImport/EntryImportScreen';
import {EntryOrderScreen} from './EntryOrderScreen';
import {EntryDetailsScreen, EntrySetupScreen} from './entrySetup/EntrySetupScreen';
import {ExportPreviewScreen} from './ExportPreviewScreen';
import {FlightDetailScreen} from './flightDetail/FlightDetailScreen';
import {FlightExportScreen} from './FlightExportScreen';
import {FlightFormScreen} from './FlightFormScreen';
import {FlightsScreen} from './flights/FlightsScreen';
import {FlightSummaryScreen} from './flightSummary/FlightSummaryScreen';
import {ProfileScreen, WelcomeScreen} from './profile/ProfileScreen';
import {ReviewScreen} from './review/ReviewScreen';
import type {Route} from './routes';
import {SettingsScreen} from './SettingsScreen';
import {SetTotalScreen} from './SetTotalScreen';
import {Screen} from './shared/Screen';
import {useStores} from './shared/ScreenContext';
import {StylePickerScreen} from './StylePickerScreen';
import {DescriptorSearchScreen} from './tasting/DescriptorSearchScreen';
import {TastingScreen} from './tasting/TastingScreen';

/** Visible while the screens of a deleted flight or entry animate out. */
function DeletedScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState title="Deleted" message="This is no longer on your device." />
    </Screen>
  );
}

/** Resolves the ids of `route` to models and renders its screen. */
export const RouteScreen = observer(function RouteScreen({route}: {route: Route}): ReactElement {
  const {flights} = useStores();
  const flight = 'flightId' in route && route.flightId !== undefined ? flights.findFlight(route.flightId) : undefined;
  const entry = 'entryId' in route && route.entryId !== undefined ? flight?.findEntry(route.entryId) : undefined;
  const renderWithFlight = (FlightScreen: ComponentType<{flight: FlightModel}>): ReactElement =>
    flight ? <FlightScreen flight={flight} /> : <DeletedScreen />;
  const renderWithEntry = (EntryScreen: ComponentType<{entry: EntryModel}>): ReactElement =>
    entry ? <EntryScreen entry={entry} /> : <DeletedScreen />;

  switch (route.name) {
    case 'Welcome':
      return <WelcomeScreen />;
    case 'Flights':
      return <FlightsScreen />;
    case 'Settings':
      return <SettingsScreen />;
    case 'Profile':
      return <ProfileScreen />;
    case 'DescriptorLibrary':
      return <DescriptorLibraryScreen />;
    case 'DescriptorForm':
      return (
        <DescriptorFormScreen
          descriptorId={route.descriptorId}
          section={route.section}
          initialName={route.initialName}
        />
      );
    case 'FlightForm':
      return route.flightId === undefined ? <FlightFormScreen /> : renderWithFlight(FlightFormScreen);
    case 'FlightDetail':
      return renderWithFlight(FlightDetailScreen);
    case 'FlightSummary':
      return renderWithFlight(FlightSummaryScreen);
    case 'FlightExport':
      return renderWithFlight(FlightExportScreen);
    case 'EntryOrder':
      return renderWithFlight(EntryOrderScreen);
    case 'EntryImport':
      return renderWithFlight(EntryImportScreen);
    case 'EntrySetup':
      return flight ? <EntrySetupScreen flight={flight} entry={entry} /> : <DeletedScreen />;
    case 'EntryDetails':
      return renderWithEntry(EntryDetailsScreen);
    case 'StylePicker':
      return renderWithFlight(StylePickerScreen);
    case 'Tasting':
      return renderWithEntry(TastingScreen);
    case 'DescriptorSearch':
      return renderWithEntry(DescriptorSearchScreen);
    case 'Review':
      return renderWithEntry(ReviewScreen);
    case 'SetTotal':
      return renderWithEntry(SetTotalScreen);
    case 'ExportPreview':
      return renderWithEntry(ExportPreviewScreen);
  }
});
