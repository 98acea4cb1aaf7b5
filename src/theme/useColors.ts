import {useUnistyles} from 'react-native-unistyles';
import type {Colors} from './tokens';

/** For props that take a color. Styles read the theme through `StyleSheet.create`, which needs no re-render. */
export function useColors(): Colors {
  return useUnistyles().theme.colors;
}
