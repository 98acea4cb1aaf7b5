import {Platform, type ImageRequireSource} from 'react-native';
import {OptionsModalPresentationStyle, type Options, type OptionsTopBarButton} from 'react-native-navigation';
import type {BarIcon} from '../../navigation/barIcons';
import {BACK_LABEL, getCloseLabel} from '../../navigation/labels';
import type {ScreenDefinition, TopBar} from '../../services';
import {DARK_COLORS, LIGHT_COLORS, TYPOGRAPHY, type Colors} from '../../theme/tokens';

export const CLOSE_BUTTON_ID = 'close';

// The back button keeps the platform's own icon.
const ICONS: Record<Exclude<BarIcon, 'back'>, ImageRequireSource> = {
  add: require('../../navigation/icons/add.png'),
  close: require('../../navigation/icons/close.png'),
  edit: require('../../navigation/icons/edit.png'),
  expand: require('../../navigation/icons/expand.png'),
  flights: require('../../navigation/icons/flights.png'),
  reorder: require('../../navigation/icons/reorder.png'),
  search: require('../../navigation/icons/search.png'),
  settings: require('../../navigation/icons/settings.png'),
};

/** The native bars resolve a color pair themselves, also when the system theme changes. */
function getColorPair(name: keyof Colors): {light: string; dark: string} {
  return {light: LIGHT_COLORS[name], dark: DARK_COLORS[name]};
}

// Android derives the color of the navigation bar's buttons from the RGB channels of its background.
const TRANSPARENT_BAR_COLOR = {light: '#FFFFFF00', dark: '#01010100'};

export const DEFAULT_OPTIONS: Options = {
  layout: {
    backgroundColor: getColorPair('background'),
    componentBackgroundColor: getColorPair('background'),
  },
  // Without a `style`, the status bar's text follows this color on Android and the system theme on iOS.
  statusBar: {backgroundColor: getColorPair('background')},
  navigationBar: {drawBehind: true, backgroundColor: TRANSPARENT_BAR_COLOR},
  topBar: {
    background: {color: getColorPair('background')},
    noBorder: true,
    elevation: 0,
    title: {color: getColorPair('text')},
    subtitle: {color: getColorPair('textMuted'), fontSize: TYPOGRAPHY.caption.fontSize},
    largeTitle: {visible: false, color: getColorPair('text')},
    // The iOS back menu pops several screens and reports only the top one.
    backButton: {color: getColorPair('link'), displayMode: 'minimal', enableMenu: false},
    leftButtonColor: getColorPair('link'),
    rightButtonColor: getColorPair('link'),
  },
  bottomTabs: {backgroundColor: getColorPair('surface'), titleDisplayMode: 'alwaysShow'},
  bottomTab: {
    iconColor: getColorPair('textMuted'),
    textColor: getColorPair('textMuted'),
    selectedIconColor: getColorPair('link'),
    selectedTextColor: getColorPair('link'),
  },
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  // The back button then sends an event, which goes through the close guard.
  hardwareBackButton: {dismissModalOnPress: false},
};

function createButton(id: string, label: string, icon?: ImageRequireSource): OptionsTopBarButton {
  return {id, icon, text: label, accessibilityLabel: label, color: getColorPair('link')};
}

export function createScreenOptions(definition: ScreenDefinition): Options {
  const title = {text: definition.title};
  switch (definition.presentation) {
    case 'bare':
      return {topBar: {visible: false}, statusBar: {drawBehind: true}};
    case 'tab':
      return {
        topBar: {title, largeTitle: {visible: true}},
        bottomTabs: {visible: true, drawBehind: false},
        navigationBar: {drawBehind: false, backgroundColor: getColorPair('surface')},
        // The library does not read this option from the defaults.
        hardwareBackButton: {bottomTabsOnPress: 'first'},
      };
    case 'push':
      return {topBar: {title, backButton: {accessibilityLabel: BACK_LABEL}}, bottomTabs: {visible: false}};
    case 'modal': {
      // A Material full-screen dialog closes with an icon, an iOS modal with text.
      const icon = Platform.OS === 'android' ? ICONS.close : undefined;
      return {topBar: {title, leftButtons: [createButton(CLOSE_BUTTON_ID, getCloseLabel(definition), icon)]}};
    }
  }
}

export function createTabOptions(title: string, icon: keyof typeof ICONS): Options {
  return {bottomTab: {text: title, icon: ICONS[icon], testID: `tab-${title}`}};
}

/** An action's button id is its label. */
export function createTopBarOptions({title, subtitle, actions = []}: TopBar, previousTopBar: TopBar): Options {
  // On iOS any subtitle, even an empty one, replaces the native title view.
  const hasSubtitleOption = subtitle !== undefined || previousTopBar.subtitle !== undefined;
  return {
    topBar: {
      title: {text: title},
      ...(hasSubtitleOption && {subtitle: {text: subtitle ?? ''}}),
      // The library lays out right buttons from right to left.
      rightButtons: actions.map(({label, icon}) => createButton(label, label, ICONS[icon])).reverse(),
    },
  };
}
