import {Navigation} from 'react-native-navigation';
import {NavigationModel} from '../../navigation/navigationModel';
import type {NavigationConfig, NavigationService} from '../../services';
import {createDriver, SCREEN_COMPONENT_NAME} from './driver';
import {CLOSE_BUTTON_ID, DEFAULT_OPTIONS} from './options';

const HARDWARE_BACK_BUTTON_ID = 'RNN.hardwareBackButton';

function handleButtonPress(model: NavigationModel, screenId: string, buttonId: string): void {
  if (buttonId === CLOSE_BUTTON_ID || buttonId === HARDWARE_BACK_BUTTON_ID) {
    void model.requestClose(screenId);
  } else {
    const actions = model.findActiveScreen(screenId)?.topBar.actions;
    actions?.find(action => action.label === buttonId)?.onPress();
  }
}

function startNavigation({screens, ScreenHost, getInitialRoot}: NavigationConfig): void {
  const model: NavigationModel = new NavigationModel(
    screens,
    createDriver(screenId => model.handleScreenRemoved(screenId)),
  );
  Navigation.registerComponent(SCREEN_COMPONENT_NAME, () => ScreenHost);

  const events = Navigation.events();
  events.registerNavigationButtonPressedListener(event => handleButtonPress(model, event.componentId, event.buttonId));
  events.registerScreenPoppedListener(event => model.handleScreenRemoved(event.componentId));
  // Android's back button selects the first tab without a tab event.
  events.registerComponentDidAppearListener(event => model.handleRootSelected(event.componentId));
  // Android sends this event again when it recreates the activity, which then has no screens.
  events.registerAppLaunchedListener(() => {
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    model.setRoot(getInitialRoot());
  });
}

export const navigation: NavigationService = {start: startNavigation};
