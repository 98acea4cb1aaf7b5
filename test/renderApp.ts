import {act, screen} from '@testing-library/react-native';
import {createApp} from '../src/createApp';
import {navigation} from '../src/native/navigation/navigation';
import {DOUBLE_TAP_INTERVAL_MS} from '../src/stores/DoubleTapGuard';
import {createFakeServices, type FakeServices} from './fakes/createFakeServices';
import {FakeDatePicker} from './fakes/FakeDatePicker';
import {pressButton as pressButtonImmediately, renderNavigation} from './renderNavigation';

export {flushUpdates, getVisibleScreen, pressBack, pressElement, pressTab} from './renderNavigation';

/** Launches the app on fake services and the phone's navigation code. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  await renderNavigation(() => createApp({...services, navigation, DatePicker: FakeDatePicker}));
  return services;
}

/** Discards the screens and stores, then launches the app again on the same storage and files. */
export async function relaunchApp(services: FakeServices): Promise<FakeServices> {
  screen.unmount();
  return renderApp(services);
}

/** Needs fake timers. */
export async function waitForDoubleTapInterval() {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
}

/** Presses a button as a separate tap, not as the second half of a double tap. */
export async function pressButton(name: string | RegExp) {
  await waitForDoubleTapInterval();
  await pressButtonImmediately(name);
}
