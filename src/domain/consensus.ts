export function proposeConsensusScore(total: number, coJudgeTotal: number): number {
  return Math.round((total + coJudgeTotal) / 2);
}

/** Returns the difference between the two totals if it exceeds `scoreTolerance`, else null. */
export function findExcessiveGap(total: number, coJudgeTotal: number, scoreTolerance: number): number | null {
  const gap = Math.abs(total - coJudgeTotal);
  return gap > scoreTolerance ? gap : null;
}
