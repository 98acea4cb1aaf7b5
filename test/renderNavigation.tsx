import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {setImmediate} from 'node:timers/promises';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

/** Waits for pending promises, the navigation commands that they queue and the resulting renders. */
export async function flushUpdates() {
  // The first pass renders the screens; the second delivers their `componentDidAppear` events.
  await act(() => setImmediate());
  await act(() => setImmediate());
}

/** Calls `entryPoint` on react-native-navigation's headless mock and renders the screens that it opens. */
export async function renderNavigation(entryPoint: () => void) {
  mockNativeComponents();
  render(<ApplicationMock entryPoint={entryPoint} />);
  await flushUpdates();
}

/** Queries within the top screen, including its top bar. Covered screens stay mounted, so call it for each query. */
export function getVisibleScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

export function getVisibleComponentId(): string {
  return screen.getByTestId(VISIBLE_SCREEN_TEST_ID).find(node => 'componentName' in node.props).props.componentId;
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await flushUpdates();
}

/** Presses a button of the visible screen or of its top bar. */
export async function pressButton(name: string | RegExp) {
  await pressElement(getVisibleScreen().getByRole('button', {name}));
}

export async function pressTab(title: string) {
  await pressElement(getVisibleScreen().getByTestId(`tab-${title}`));
}

/** Pops natively, as the back button and the back gesture do. The mock's own back button sends no event. */
export async function pressBack() {
  await act(() => Navigation.pop(getVisibleComponentId()));
  await flushUpdates();
}
