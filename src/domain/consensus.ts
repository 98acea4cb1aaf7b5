import {MAX_TOTAL} from './sections';

export const MAX_SCORE_TOLERANCE = 20;

/** Returns null unless `text` is a whole number in 0..MAX_TOTAL. */
export function parseTotal(text: string): number | null {
  return /^\d{1,2}$/.test(text.trim()) && Number(text) <= MAX_TOTAL ? Number(text) : null;
}

export function proposeConsensusScore(total: number, coJudgeTotal: number): number {
  return Math.round((total + coJudgeTotal) / 2);
}

/** Returns the difference between the two totals if it exceeds `scoreTolerance`, else null. */
export function findExcessiveGap(total: number, coJudgeTotal: number, scoreTolerance: number): number | null {
  const gap = Math.abs(total - coJudgeTotal);
  return gap > scoreTolerance ? gap : null;
}
