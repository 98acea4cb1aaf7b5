import type {ScreenNavigator, TopBarAction} from '../../services';
import type {EntryModel} from '../../stores/EntryModel';
import type {Route} from '../routes';

export function getFlightRoute(flightId: string): Route {
  return {name: 'FlightDetail', flightId};
}

/** Returns the routes that continue `entry`: tasting, or Review once every section has a score. */
export function getContinueRoutes(entry: EntryModel): Route[] {
  return [getFlightRoute(entry.flight.id), {name: entry.total === null ? 'Tasting' : 'Review', ...entry.routeParams}];
}

/** An untouched entry, such as one from the organizer's list, starts at its setup for the bottle inspection. */
export function getOpenRoutes(entry: EntryModel): Route[] {
  const {isBottleAcceptable, bottleNotes} = entry.record;
  const isUntouched = !isBottleAcceptable && bottleNotes === null && !entry.hasResults;
  return isUntouched
    ? [getFlightRoute(entry.flight.id), {name: 'EntrySetup', ...entry.routeParams}]
    : getContinueRoutes(entry);
}

export function buildEditEntryAction(navigator: ScreenNavigator, entry: EntryModel): TopBarAction {
  return {
    icon: 'edit',
    label: 'Edit entry',
    onPress: () => navigator.navigate({name: 'EntryDetails', ...entry.routeParams}),
  };
}
