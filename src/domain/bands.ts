export interface Band {
  label: string;
  min: number;
  max: number;
}

const OUTSTANDING: Band = {label: 'Outstanding', min: 45, max: 50};
const EXCELLENT: Band = {label: 'Excellent', min: 38, max: 44};
export const VERY_GOOD: Band = {label: 'Very Good', min: 30, max: 37};
export const GOOD: Band = {label: 'Good', min: 21, max: 29};
export const FAIR: Band = {label: 'Fair', min: 14, max: 20};
const PROBLEMATIC: Band = {label: 'Problematic', min: 0, max: 13};

/** In descending order. */
export const BANDS: readonly Band[] = [OUTSTANDING, EXCELLENT, VERY_GOOD, GOOD, FAIR, PROBLEMATIC];

export function getBand(total: number): Band {
  return BANDS.find(band => total >= band.min) ?? PROBLEMATIC;
}

export function formatBandRange(band: Band): string {
  return `${band.min}–${band.max}`;
}
