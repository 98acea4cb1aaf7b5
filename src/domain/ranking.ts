import {getTotal, type Entry} from './entry';

interface RankedEntry {
  entry: Entry;
  /** The agreed score, else the judge's own total. */
  score: number | null;
  /** Tied entries share the best of their ranks. Null without a score. */
  rank: number | null;
  isTied: boolean;
}

export function rankEntries(entries: readonly Entry[]): RankedEntry[] {
  const scoredEntries = entries
    .map(entry => ({entry, score: entry.consensusScore ?? getTotal(entry)}))
    .sort((left, right) => (right.score ?? -1) - (left.score ?? -1));
  const scores = scoredEntries.map(({score}) => score);
  return scoredEntries.map(({entry, score}) => ({
    entry,
    score,
    rank: score === null ? null : scores.indexOf(score) + 1,
    isTied: score !== null && scores.indexOf(score) !== scores.lastIndexOf(score),
  }));
}

export function formatRankLabel({rank, isTied}: RankedEntry): string {
  return rank === null ? '' : `${rank}${isTied ? '=' : ''}`;
}
