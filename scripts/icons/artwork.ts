import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/tokens';

// All coordinates are on the 108 × 108 canvas of an Android adaptive icon, whose safe zone has a radius of 33.
const BEER_PATH =
  'M37.6 40H70.4C70.6 52 66.4 58 65.8 66L65.2 78.6Q65 82 61.6 82H46.4Q43 82 42.8 78.6L42.2 66C41.6 58 37.4 52 37.6 40Z';
const FOAM_PATH =
  'M37.6 38.2L37.9 35.4A5.2 5.2 0 0 1 44.6 28.6A6.6 6.6 0 0 1 55.4 27.2A6 6 0 0 1 63.6 28.8A5.2 5.2 0 0 1 70.1 35.4L70.4 38.2Z';
const CHECK_MARK =
  'd="M47.4 55.4L52.2 60.2L61 49.6" fill="none" stroke-width="3.8" stroke-linecap="round" stroke-linejoin="round"';

export const GLASS = `
  <linearGradient id="beer" x2="0" y2="1">
    <stop stop-color="${LIGHT_COLORS.accent}"/><stop offset="1" stop-color="#DE8E1F"/>
  </linearGradient>
  <path d="${BEER_PATH}" fill="url(#beer)"/>
  <path d="${FOAM_PATH}" fill="${LIGHT_COLORS.accentTint}"/>
  <path ${CHECK_MARK} stroke="${LIGHT_COLORS.summaryBackground}"/>`;

export const MONOCHROME_GLASS = `
  <mask id="check"><rect width="108" height="108" fill="#fff"/><path ${CHECK_MARK} stroke="#000"/></mask>
  <path d="${BEER_PATH}" mask="url(#check)"/>
  <path d="${FOAM_PATH}"/>`;

export function drawAppIcon(cornerRadius: number): string {
  return `<rect x="16" y="16" width="76" height="76" rx="${cornerRadius}" fill="${DARK_COLORS.summaryBackground}"/>${GLASS}`;
}

export const ADAPTIVE_VIEW_BOX = '0 0 108 108';
export const APP_ICON_VIEW_BOX = '16 16 76 76';

export function createSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}
