import {useWindowDimensions} from 'react-native';
import {SPACING} from './tokens';

const MIN_WIDE_WIDTH = 700;
const MAX_NARROW_WIDTH = 360;

export const CONTENT_WIDTHS = {single: 640, wide: 1180} as const;

interface Layout {
  /** Two columns fit at the current text size: a tablet, or a phone in landscape. */
  isWide: boolean;
  /** Horizontal padding of a screen and of a card. */
  gutter: number;
  windowWidth: number;
  fontScale: number;
}

export function useLayout(): Layout {
  const {width, fontScale} = useWindowDimensions();
  return {
    isWide: width / Math.max(1, fontScale) >= MIN_WIDE_WIDTH,
    gutter: width < MAX_NARROW_WIDTH ? SPACING.md : SPACING.lg,
    windowWidth: width,
    fontScale,
  };
}
