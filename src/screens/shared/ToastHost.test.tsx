import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, View} from 'react-native';
import {ToastStore} from '../../stores/ToastStore';
import {ScreenContext} from './ScreenContext';
import {ToastHost} from './ToastHost';

/** Shows a success toast. The returned function replaces the host, as a change of screen does. */
function showToast() {
  const toasts = new ToastStore();
  toasts.showSuccess('Profile saved');
  const context = {
    stores: {toasts},
    services: {getCurrentTime: () => new Date()},
    navigator: {isActive: () => true, subscribe: () => () => undefined},
  };
  const createHost = (key: string) => (
    <View>
      <ScreenContext value={context}>
        <ToastHost key={key} position="top" reservesSpace={false} />
      </ScreenContext>
    </View>
  );
  render(createHost('first'));
  return () => screen.rerender(createHost('second'));
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('a success toast stays visible on the next screen until 2,500 ms have passed', () => {
  const changeScreen = showToast();
  advanceTime(2000);

  changeScreen();
  advanceTime(499);

  expect(screen.getByText('Profile saved')).toBeOnTheScreen();
});

test('a success toast expires 2,500 ms after it first appeared, although the screen changed', () => {
  const changeScreen = showToast();
  advanceTime(2000);

  changeScreen();
  advanceTime(500);

  expect(screen.queryByText('Profile saved')).toBeNull();
});

test('a toast is announced once, although the screen changed', () => {
  const changeScreen = showToast();

  changeScreen();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});
