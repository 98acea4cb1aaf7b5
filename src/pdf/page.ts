import type {PaperSize} from '../domain/scoresheet';

export type FontWeight = 'regular' | 'bold';

export interface TextStyle {
  fontSize: number;
  fontWeight: FontWeight;
  /** 0 is black and 1 is white. */
  grayLevel: number;
}

/** One line of text from `toPrintableText`. `x` is its left edge and `y` its baseline. */
export interface TextCommand extends TextStyle {
  type: 'text';
  x: number;
  y: number;
  text: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RectangleCommand extends Box {
  type: 'rectangle';
  grayLevel: number;
  /** Null fills the rectangle. */
  strokeWidth: number | null;
}

export type DrawCommand = TextCommand | RectangleCommand;

interface PageSize {
  width: number;
  height: number;
}

/** Coordinates are in points, from the top left corner. */
export interface Page extends PageSize {
  commands: DrawCommand[];
}

export const PAGE_SIZES: Record<PaperSize, PageSize> = {
  letter: {width: 612, height: 792},
  a4: {width: 595.28, height: 841.89},
};

export const HORIZONTAL_MARGIN = 36;
export const VERTICAL_MARGIN = 32;
