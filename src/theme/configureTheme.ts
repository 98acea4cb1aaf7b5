import {StyleSheet} from 'react-native-unistyles';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

const themes = {light: {colors: LIGHT_COLORS}, dark: {colors: DARK_COLORS}};

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: typeof themes.light;
    dark: typeof themes.dark;
  }
}

StyleSheet.configure({themes, settings: {adaptiveThemes: true}});
