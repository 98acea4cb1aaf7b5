import type {GlyphBounds} from './trueTypeFont';

/** A mark whose bottom is higher than this many ems belongs above its base letter. */
const MIN_UPPER_MARK_BOTTOM = 0.5;
const MARK_GAP = 0.06;
/** Keeps a mark clear of the line above. */
const MAX_MARK_TOP = 0.95;

/**
 * Returns the offset in ems, with y pointing up, that centers a combining mark on its base letter and puts an upper
 * mark just above it. The current point is `baseWidth` ems to the right of the base letter's origin.
 */
export function getMarkOffset(mark: GlyphBounds, base: GlyphBounds, baseWidth: number): {x: number; y: number} {
  const isUpperMark = mark.bottom > MIN_UPPER_MARK_BOTTOM;
  return {
    x: (base.left + base.right) / 2 - baseWidth - (mark.left + mark.right) / 2,
    y: isUpperMark ? Math.min(base.top + MARK_GAP - mark.bottom, MAX_MARK_TOP - mark.top) : 0,
  };
}
