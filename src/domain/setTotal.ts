import {getFinalScore, type Entry} from './entry';
import {setSectionScore} from './results';
import {mapSections, MAX_SECTION_SCORES, MAX_TOTAL, SECTIONS, type Section} from './sections';

export const CUSTOMARY_MIN_TOTAL = 13;

/** A section with deductions loses points at twice the rate of one without, and gains them at half the rate. */
const DEDUCTION_WEIGHT = 2;

type Scores = Record<Section, number>;

/**
 * Returns section scores that sum to `targetTotal`, starting from the current ones (the maximum where there is none).
 * Points move one at a time by the highest-averages method, which keeps each section's share proportional.
 */
export function distributeTotal({results}: Entry, targetTotal: number): Scores {
  if (!Number.isInteger(targetTotal) || targetTotal < 0 || targetTotal > MAX_TOTAL) {
    throw new RangeError(`targetTotal must be an integer in 0..${MAX_TOTAL}, received ${targetTotal}`);
  }
  const initialScores = mapSections(section => getFinalScore(results[section]) ?? MAX_SECTION_SCORES[section]);
  const scores = {...initialScores};
  const difference = SECTIONS.reduce((remainder, section) => remainder - scores[section], targetTotal);
  const step = Math.sign(difference);

  const hasDeductions = (section: Section): boolean => results[section].notes.some(note => note.deductionTenths > 0);
  const isFaultlessAppearance = (section: Section): boolean => section === 'appearance' && !hasDeductions(section);
  const computeQuotient = (section: Section): number => {
    const capacity = step < 0 ? initialScores[section] : MAX_SECTION_SCORES[section] - initialScores[section];
    const weight = hasDeductions(section) === step < 0 ? DEDUCTION_WEIGHT : 1;
    return (capacity * weight) / (Math.abs(scores[section] - initialScores[section]) + 1);
  };
  // A lower tier moves first: a faultless Appearance loses last and gains first, and no section reaches 0 early.
  const getTier = (section: Section): number => {
    if (isFaultlessAppearance(section)) {
      return step < 0 ? 2 : -2;
    }
    return Math.min(scores[section], scores[section] + step) === 0 ? -step : 0;
  };

  for (let movedCount = 0; movedCount < Math.abs(difference); movedCount++) {
    const [nextSection] = SECTIONS.filter(
      section => scores[section] !== (step < 0 ? 0 : MAX_SECTION_SCORES[section]),
    ).sort((left, right) => getTier(left) - getTier(right) || computeQuotient(right) - computeQuotient(left));
    if (nextSection !== undefined) {
      scores[nextSection] += step;
    }
  }
  return scores;
}

function setScores(entry: Entry, scores: Record<Section, number | null>): Entry {
  return SECTIONS.reduce((changedEntry, section) => setSectionScore(changedEntry, section, scores[section]), entry);
}

export function setTotal(entry: Entry, targetTotal: number): Entry {
  return {
    ...setScores(entry, distributeTotal(entry, targetTotal)),
    scoresBeforeSetTotal: mapSections(section => entry.results[section].adjustedScore),
  };
}

export function undoSetTotal(entry: Entry): Entry {
  return entry.scoresBeforeSetTotal === null ? entry : setScores(entry, entry.scoresBeforeSetTotal);
}
