import {getFinalScore, type Entry} from './entry';
import {setSectionScore} from './results';
import {mapSections, MAX_SECTION_SCORES, MAX_TOTAL, SECTIONS, sumSections, type Section} from './sections';

export const CUSTOMARY_MIN_TOTAL = 13;

/** A section with deductions loses points at twice the rate of one without, and gains them at half the rate. */
const DEDUCTION_WEIGHT = 2;

type Scores = Record<Section, number>;

interface Distribution {
  initialScores: Scores;
  scores: Scores;
  sectionsWithDeductions: Section[];
}

function selectByPriority(sections: readonly Section[], getPriority: (section: Section) => number): Section {
  return sections.reduce((selected, section) => (getPriority(section) > getPriority(selected) ? section : selected));
}

/** No section reaches 0 while another is above 1, and an Appearance without deductions loses last. */
function selectSectionToLower({initialScores, scores, sectionsWithDeductions}: Distribution): Section {
  const candidates = SECTIONS.filter(
    section => scores[section] > 0 && (section !== 'appearance' || sectionsWithDeductions.includes(section)),
  );
  if (candidates.length === 0) {
    return 'appearance';
  }
  const candidatesAboveOne = candidates.filter(section => scores[section] > 1);
  return selectByPriority(candidatesAboveOne.length > 0 ? candidatesAboveOne : candidates, section => {
    const weight = sectionsWithDeductions.includes(section) ? DEDUCTION_WEIGHT : 1;
    const lostPoints = initialScores[section] - scores[section];
    return (initialScores[section] * weight) / (lostPoints + 1);
  });
}

/** An Appearance without deductions gains first, then any section at 0. */
function selectSectionToRaise({initialScores, scores, sectionsWithDeductions}: Distribution): Section {
  const candidates = SECTIONS.filter(section => scores[section] < MAX_SECTION_SCORES[section]);
  if (candidates.includes('appearance') && !sectionsWithDeductions.includes('appearance')) {
    return 'appearance';
  }
  const candidatesAtZero = candidates.filter(section => scores[section] === 0);
  return selectByPriority(candidatesAtZero.length > 0 ? candidatesAtZero : candidates, section => {
    const weight = sectionsWithDeductions.includes(section) ? 1 : DEDUCTION_WEIGHT;
    const gainedPoints = scores[section] - initialScores[section];
    return ((MAX_SECTION_SCORES[section] - initialScores[section]) * weight) / (gainedPoints + 1);
  });
}

/**
 * Returns section scores that sum to `targetTotal`, starting from the current ones (the maximum where there is none).
 * Points move one at a time by the highest-averages method, which keeps each section's share proportional.
 */
export function distributeTotal({results}: Entry, targetTotal: number): Scores {
  if (!Number.isInteger(targetTotal) || targetTotal < 0 || targetTotal > MAX_TOTAL) {
    throw new RangeError(`targetTotal must be an integer in 0..${MAX_TOTAL}, received ${targetTotal}`);
  }
  const initialScores = mapSections(section => getFinalScore(results[section]) ?? MAX_SECTION_SCORES[section]);
  const initialTotal = sumSections(section => initialScores[section]);
  const sectionsWithDeductions = SECTIONS.filter(section =>
    results[section].notes.some(({deductionTenths}) => deductionTenths > 0),
  );
  const distribution = {initialScores, scores: {...initialScores}, sectionsWithDeductions};
  for (let total = initialTotal; total > targetTotal; total--) {
    distribution.scores[selectSectionToLower(distribution)]--;
  }
  for (let total = initialTotal; total < targetTotal; total++) {
    distribution.scores[selectSectionToRaise(distribution)]++;
  }
  return distribution.scores;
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

export function findLowTotalReminder(total: number | null): string | null {
  const isLow = total !== null && total < CUSTOMARY_MIN_TOTAL;
  return isLow ? `By custom, ${CUSTOMARY_MIN_TOTAL} is the lowest score that a judge gives.` : null;
}
