import {createContext} from 'react';
import type {View} from 'react-native';

/** The scrolling area of a screen, as its fields and scales see it. */
export interface Viewport {
  /** Null before layout. */
  height: number | null;
  /** The focused field stays visible when the keyboard or a toast resizes the viewport. */
  setFieldFocus(field: View | null, isFocused: boolean): void;
  /** Scrolls the shortest distance that shows all of `view`. */
  scrollIntoView(view: View | null): void;
}

export const ViewportContext = createContext<Viewport>({
  height: null,
  setFieldFocus: () => undefined,
  scrollIntoView: () => undefined,
});
