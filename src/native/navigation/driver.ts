import {Keyboard} from 'react-native';
import {Navigation, type Layout} from 'react-native-navigation';
import type {NavigationDriver, OpenScreen} from '../../navigation/navigationModel';
import {TABS} from '../../navigation/tabs';
import type {ScreenHostProps, TopBar} from '../../services';
import {CommandQueue} from './commandQueue';
import {createScreenOptions, createTabOptions, createTopBarOptions} from './options';

export const SCREEN_COMPONENT_NAME = 'Screen';
const TABS_LAYOUT_ID = 'tabs';

function isModal(screen: OpenScreen): boolean {
  return screen.definition.presentation === 'modal';
}

function getStackId(root: OpenScreen): string {
  return `${root.id}-stack`;
}

function createComponentLayout({id, route, navigator, definition}: OpenScreen): Layout {
  const passProps: ScreenHostProps = {route, navigator};
  return {component: {id, name: SCREEN_COMPONENT_NAME, passProps, options: createScreenOptions(definition)}};
}

function createStackLayout(root: OpenScreen): Layout {
  const tab = TABS.find(({route}) => route.name === root.route.name);
  const options = tab && createTabOptions(root.definition.title, tab.icon);
  return {stack: {id: getStackId(root), children: [createComponentLayout(root)], options}};
}

function createRootLayout(roots: OpenScreen[]): Layout {
  const bareScreen = roots.find(root => root.definition.presentation === 'bare');
  if (bareScreen) {
    return createStackLayout(bareScreen);
  }
  return {bottomTabs: {id: TABS_LAYOUT_ID, children: roots.map(createStackLayout)}};
}

/** JSON omits the handlers, which the button listener reads from the model. */
function haveSameContent(first: TopBar, second: TopBar): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createDriver(onOpenFailed: (screenId: string) => void): NavigationDriver {
  const queue = new CommandQueue();
  // The library leaves the keyboard of the previous screen open on Android.
  const addTransition = (command: () => Promise<unknown>): void => {
    Keyboard.dismiss();
    queue.add(command);
  };
  return {
    setRoots(roots) {
      queue.clear();
      addTransition(() => Navigation.setRoot({root: createRootLayout(roots)}));
    },
    selectTab(root) {
      queue.add(async () => Navigation.mergeOptions(TABS_LAYOUT_ID, {bottomTabs: {currentTabId: getStackId(root)}}));
    },
    openScreen(screen, parent) {
      addTransition(async () => {
        try {
          if (isModal(screen)) {
            await Navigation.showModal(createStackLayout(screen));
          } else {
            await Navigation.push(parent.id, createComponentLayout(screen));
          }
        } catch (error) {
          onOpenFailed(screen.id);
          throw error;
        }
      });
    },
    closeScreens(closedScreens, target) {
      // Dismissing a modal also closes the screens that were pushed inside it.
      for (const modal of closedScreens.filter(isModal).reverse()) {
        addTransition(() => Navigation.dismissModal(modal.id));
      }
      // Unlike `pop`, `popTo` cannot remove a second screen when it coincides with a back gesture.
      if (closedScreens[0] && !isModal(closedScreens[0])) {
        addTransition(() => Navigation.popTo(target.id));
      }
    },
    updateTopBar({id, topBar}, previousTopBar) {
      if (!haveSameContent(topBar, previousTopBar)) {
        Navigation.mergeOptions(id, createTopBarOptions(topBar, previousTopBar));
      }
    },
  };
}
