import {act, screen} from '@testing-library/react-native';
import {Keyboard, Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {SCREEN_DEFINITIONS} from '../../../test/fakes/screenDefinitions';
import {
  flushUpdates,
  getVisibleComponentId,
  getVisibleScreen,
  pressBack,
  pressButton,
  pressTab,
  renderNavigation,
} from '../../../test/renderNavigation';
import type {Route} from '../../screens/routes';
import type {ScreenHostProps, ScreenNavigator} from '../../services';
import {navigation} from './navigation';

const FLIGHT_DETAIL: Route = {name: 'FlightDetail', flightId: 'f'};
const ENTRY_SETUP: Route = {name: 'EntrySetup', flightId: 'f'};
const TASTING: Route = {name: 'Tasting', flightId: 'f', entryId: 'e'};

function ScreenHost({route, navigator}: ScreenHostProps) {
  return (
    <Text testID="route" {...{navigator}}>
      {route.name}
    </Text>
  );
}

function startNavigation(root: 'welcome' | 'tabs' = 'tabs') {
  return renderNavigation(() =>
    navigation.start({screens: SCREEN_DEFINITIONS, ScreenHost, getInitialRoot: () => root}),
  );
}

function getNavigator(): ScreenNavigator {
  return getVisibleScreen().getByTestId('route').props.navigator;
}

function getVisibleRouteName(): string {
  return getVisibleScreen().getByTestId('route').props.children;
}

function listMountedRouteNames(): string[] {
  return screen.getAllByTestId('route').map(element => element.props.children);
}

async function navigate(...routes: Route[]) {
  act(() => getNavigator().navigate(...routes));
  await flushUpdates();
}

/** The mock has no hardware back button and launches only once, so these tests call the registered listener. */
function spyOnListener(method: 'registerNavigationButtonPressedListener' | 'registerAppLaunchedListener') {
  const spy = jest.spyOn(Object.getPrototypeOf(Navigation.events()), method);
  return (event?: object) => act(async () => (spy.mock.calls[0]?.[0] as (event?: object) => void)(event));
}

afterEach(() => jest.restoreAllMocks());

test('showTabs replaces Welcome with the tabs', async () => {
  await startNavigation('welcome');

  act(() => getNavigator().showTabs());
  await flushUpdates();

  expect(listMountedRouteNames()).toEqual(['Flights', 'Settings']);
});

test('pressing a tab activates its root', async () => {
  await startNavigation();

  await pressTab('Settings');

  expect([getVisibleRouteName(), getNavigator().isActive()]).toEqual(['Settings', true]);
});

test('navigate to the root of the other tab selects that tab', async () => {
  await startNavigation();
  await navigate(FLIGHT_DETAIL);

  await navigate({name: 'Settings'});

  expect([getVisibleRouteName(), getNavigator().isActive()]).toEqual(['Settings', true]);
});

test('a pushed screen hides the tabs', async () => {
  await startNavigation();

  await navigate(FLIGHT_DETAIL);

  expect(getVisibleScreen().queryByTestId('tab-Settings')).toBeNull();
});

test('a native pop activates the screen below', async () => {
  await startNavigation();
  await navigate(FLIGHT_DETAIL);

  await pressBack();

  expect([getVisibleRouteName(), getNavigator().isActive()]).toEqual(['Flights', true]);
});

test('navigate to an open route and a new one closes the modals and screens between them', async () => {
  await startNavigation();
  await navigate(FLIGHT_DETAIL, {...TASTING, entryId: 'other'}, ENTRY_SETUP, {name: 'StylePicker', flightId: 'f'});

  await navigate(FLIGHT_DETAIL, TASTING);

  expect(listMountedRouteNames()).toEqual(['Flights', 'FlightDetail', 'Tasting', 'Settings']);
});

test('a push waits until the preceding dismissal has finished', async () => {
  await startNavigation();
  await navigate(FLIGHT_DETAIL, ENTRY_SETUP);
  let finishDismissal: (componentId: string) => void = () => {};
  jest.spyOn(Navigation, 'dismissModal').mockReturnValue(new Promise(resolve => (finishDismissal = resolve)));
  const push = jest.spyOn(Navigation, 'push');

  await navigate(FLIGHT_DETAIL, TASTING);
  const pushCountDuringDismissal = push.mock.calls.length;
  finishDismissal('');
  await flushUpdates();

  expect([pushCountDuringDismissal, push.mock.calls.length]).toEqual([0, 1]);
});

test('a rejected push leaves the current screen active', async () => {
  await startNavigation();
  jest.spyOn(Navigation, 'push').mockRejectedValue(new Error('Failed to execute stack command'));
  jest.spyOn(console, 'error').mockImplementation();

  await navigate(FLIGHT_DETAIL);

  expect([getVisibleRouteName(), getNavigator().isActive()]).toEqual(['Flights', true]);
});

test('Cancel dismisses a modal', async () => {
  await startNavigation();
  await navigate(ENTRY_SETUP);

  await pressButton('Cancel');

  expect(getVisibleRouteName()).toBe('Flights');
});

test.each([
  [true, 'Flights'],
  [false, 'EntrySetup'],
])('the hardware back button on a modal whose guard resolves %s shows %s', async (isAllowed, expectedName) => {
  const emitButtonPress = spyOnListener('registerNavigationButtonPressedListener');
  await startNavigation();
  await navigate(ENTRY_SETUP);
  getNavigator().setCloseGuard(async () => isAllowed);

  await emitButtonPress({componentId: getVisibleComponentId(), buttonId: 'RNN.hardwareBackButton'});
  await flushUpdates();

  expect(getVisibleRouteName()).toBe(expectedName);
});

test('a second launch event, as after activity recreation, shows an active root', async () => {
  const emitAppLaunched = spyOnListener('registerAppLaunchedListener');
  await startNavigation();
  await navigate(FLIGHT_DETAIL, ENTRY_SETUP);

  await emitAppLaunched();
  await flushUpdates();

  expect([getVisibleRouteName(), getNavigator().isActive()]).toEqual(['Flights', true]);
});

test('setTopBar with only a new handler calls that handler without a native update', async () => {
  await startNavigation();
  const onPress = jest.fn();
  act(() => getNavigator().setTopBar({title: 'Flights', actions: [{icon: 'add', label: 'New', onPress: () => {}}]}));
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

  getNavigator().setTopBar({title: 'Flights', actions: [{icon: 'add', label: 'New', onPress}]});
  await pressButton('New');

  expect([onPress.mock.calls.length, mergeOptions.mock.calls.length]).toEqual([1, 0]);
});

test('setTopBar without a subtitle removes the previous subtitle', async () => {
  await startNavigation();
  await navigate(FLIGHT_DETAIL);
  act(() => getNavigator().setTopBar({title: 'Table 3', subtitle: 'Mar 14'}));

  act(() => getNavigator().setTopBar({title: 'Table 3'}));

  expect(getVisibleScreen().queryByText('Mar 14')).toBeNull();
});

test('setTopBar shows the title and subtitle', async () => {
  await startNavigation();
  await navigate(FLIGHT_DETAIL);

  act(() => getNavigator().setTopBar({title: 'Table 3', subtitle: 'Mar 14'}));

  expect(getVisibleScreen().getAllByText(/^(Table 3|Mar 14)$/)).toHaveLength(2);
});

test('opening a screen dismisses the keyboard', async () => {
  await startNavigation();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await navigate(FLIGHT_DETAIL);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('closing a modal dismisses the keyboard', async () => {
  await startNavigation();
  await navigate(ENTRY_SETUP);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await navigate({name: 'Flights'});

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
