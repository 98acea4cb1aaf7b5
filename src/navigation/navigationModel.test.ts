import {SCREEN_DEFINITIONS} from '../../test/fakes/screenDefinitions';
import type {Route} from '../screens/routes';
import {NavigationModel, type OpenScreen} from './navigationModel';

const FLIGHT_DETAIL: Route = {name: 'FlightDetail', flightId: 'f'};
const ENTRY_SETUP: Route = {name: 'EntrySetup', flightId: 'f'};

function openRoutes(...routes: Route[]) {
  const driver = {
    setRoots: jest.fn(),
    selectTab: jest.fn(),
    openScreen: jest.fn(),
    closeScreens: jest.fn(),
    updateTopBar: jest.fn(),
  };
  const model = new NavigationModel(SCREEN_DEFINITIONS, driver);
  model.setRoot('tabs');
  const root = model.stack[0] as OpenScreen;
  root.navigator.navigate(...routes);
  const listRouteNames = () => model.stack.map(screen => screen.route.name);
  return {model, driver, root, top: model.stack.at(-1) as OpenScreen, listRouteNames};
}

test('navigate from a covered screen is ignored', () => {
  const {root, listRouteNames} = openRoutes(FLIGHT_DETAIL);

  root.navigator.navigate(ENTRY_SETUP);

  expect(listRouteNames()).toEqual(['Flights', 'FlightDetail']);
});

test('navigate to the top route sends no command', () => {
  const {top, driver} = openRoutes(FLIGHT_DETAIL);

  top.navigator.navigate(FLIGHT_DETAIL);

  expect([driver.openScreen.mock.calls.length, driver.closeScreens.mock.calls.length]).toEqual([1, 0]);
});

test('goBack called twice closes one screen', () => {
  const {top, listRouteNames} = openRoutes(FLIGHT_DETAIL, ENTRY_SETUP);

  top.navigator.goBack();
  top.navigator.goBack();

  expect(listRouteNames()).toEqual(['Flights', 'FlightDetail']);
});

test('goBack on a root keeps it open', () => {
  const {root, listRouteNames} = openRoutes();

  root.navigator.goBack();

  expect(listRouteNames()).toEqual(['Flights']);
});

test('goBack closes a modal whose guard would refuse', () => {
  const {top, listRouteNames} = openRoutes(ENTRY_SETUP);
  top.navigator.setCloseGuard(async () => false);

  top.navigator.goBack();

  expect(listRouteNames()).toEqual(['Flights']);
});

test('requestClose called twice calls the guard once', async () => {
  const {model, top} = openRoutes(ENTRY_SETUP);
  const guard = jest.fn(async () => false);
  top.navigator.setCloseGuard(guard);

  await Promise.all([model.requestClose(top.id), model.requestClose(top.id)]);

  expect(guard).toHaveBeenCalledTimes(1);
});

test('requestClose closes a modal after an earlier refusal', async () => {
  const {model, top, listRouteNames} = openRoutes(ENTRY_SETUP);
  top.navigator.setCloseGuard(jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true));
  await model.requestClose(top.id);

  await model.requestClose(top.id);

  expect(listRouteNames()).toEqual(['Flights']);
});

test('handleScreenRemoved for a screen that was closed and reopened keeps the new screen', () => {
  const {model, top, listRouteNames} = openRoutes(FLIGHT_DETAIL);
  top.navigator.navigate({name: 'Flights'}, FLIGHT_DETAIL);

  model.handleScreenRemoved(top.id);

  expect(listRouteNames()).toEqual(['Flights', 'FlightDetail']);
});

test('handleRootSelected for a late appearance event keeps the screens above the root', () => {
  const {model, root, listRouteNames} = openRoutes(FLIGHT_DETAIL);

  model.handleRootSelected(root.id);

  expect(listRouteNames()).toEqual(['Flights', 'FlightDetail']);
});

test('subscribe calls its listener only when isActive changes', () => {
  const {root} = openRoutes();
  const values: boolean[] = [];
  root.navigator.subscribe(() => values.push(root.navigator.isActive()));

  root.navigator.navigate(FLIGHT_DETAIL, ENTRY_SETUP, {name: 'Flights'});

  expect(values).toEqual([false, true]);
});

test('setTopBar on a closed screen sends no command', () => {
  const {top, driver} = openRoutes(FLIGHT_DETAIL);
  top.navigator.goBack();

  top.navigator.setTopBar({title: 'Deleted'});

  expect(driver.updateTopBar).not.toHaveBeenCalled();
});

test('isTabRoot is true only for the root of a tab', () => {
  const {model} = openRoutes(FLIGHT_DETAIL, ENTRY_SETUP);

  expect(model.stack.map(screen => screen.navigator.isTabRoot)).toEqual([true, false, false]);
});

test('requestClose after setRoot closes a modal although an earlier close guard never resolved', async () => {
  const {model, top, listRouteNames} = openRoutes(ENTRY_SETUP);
  top.navigator.setCloseGuard(() => new Promise(() => undefined));
  void model.requestClose(top.id);
  model.setRoot('tabs');
  model.stack[0].navigator.navigate(ENTRY_SETUP);

  await model.requestClose(model.stack[1].id);

  expect(listRouteNames()).toEqual(['Flights']);
});
