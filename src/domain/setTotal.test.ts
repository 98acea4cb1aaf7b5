import fc from 'fast-check';
import {buildContext, buildEntry, buildScoredEntry} from '../../test/builders';
import {setAnswer} from './answerEdits';
import {getFinalScore, getTotal} from './entry';
import {setSectionScore} from './results';
import {SECTIONS} from './sections';
import {distributeTotal, setTotal, undoSetTotal} from './setTotal';

const MAX_SCORES = [12, 3, 20, 5, 10];
const ALL_TOTALS = Array.from({length: 51}, (_, total) => total);
const EMPTY_ENTRY = buildEntry();

const listScores = entry => SECTIONS.map(section => getFinalScore(entry.results[section]));
const listDistributedScores = (entry, total) => Object.values(distributeTotal(entry, total));

/** `states` has an element for each section. */
function buildEntryFromStates(states) {
  const results = SECTIONS.map((section, index) => {
    const {hasDeductions, ...scores} = states[index];
    const notes = hasDeductions ? [{descriptorId: null, deductionTenths: 5, text: ''}] : [];
    return [section, {...EMPTY_ENTRY.results[section], ...scores, notes}];
  });
  return {...EMPTY_ENTRY, results: Object.fromEntries(results)};
}

const statesArbitrary = fc.tuple(
  ...MAX_SCORES.map(max =>
    fc.record({
      suggestedScore: fc.option(fc.integer({min: 1, max})),
      adjustedScore: fc.option(fc.integer({min: 0, max}), {freq: 2}),
      hasDeductions: fc.boolean(),
    }),
  ),
);

function checkEveryTotal(assertTotal) {
  const property = fc.property(statesArbitrary, states => ALL_TOTALS.forEach(total => assertTotal(states, total)));
  fc.assert(property, {seed: 29, numRuns: 100});
}

describe('setTotal from any scores to every total in 0..50', () => {
  it('is exact', () => {
    checkEveryTotal((states, total) => expect(getTotal(setTotal(buildEntryFromStates(states), total))).toBe(total));
  });

  it('keeps every section an integer in its range', () => {
    checkEveryTotal((states, total) => {
      const scores = listScores(setTotal(buildEntryFromStates(states), total));
      const isInRange = (score, index) => Number.isInteger(score) && score >= 0 && score <= MAX_SCORES[index];

      expect(scores.every(isInRange)).toBe(true);
    });
  });

  it('never raises one section while lowering another', () => {
    checkEveryTotal((states, total) => {
      const entry = buildEntryFromStates(states);
      const initialScores = listScores(entry).map((score, index) => score ?? MAX_SCORES[index]);
      const changes = listDistributedScores(entry, total).map((score, index) => score - initialScores[index]);

      expect(changes.some(change => change > 0) && changes.some(change => change < 0)).toBe(false);
    });
  });

  it('takes at least as much from a section with deductions as from the same section without', () => {
    checkEveryTotal((states, total) =>
      SECTIONS.forEach((section, index) => {
        const getScore = hasDeductions =>
          distributeTotal(buildEntryFromStates(states.with(index, {...states[index], hasDeductions})), total)[section];

        expect(getScore(true)).toBeLessThanOrEqual(getScore(false));
      }),
    );
  });

  it('keeps an Appearance without deductions at 3 unless the total is lower', () => {
    checkEveryTotal((states, total) => {
      const entry = buildEntryFromStates(states.with(1, {suggestedScore: 3, hasDeductions: false}));

      expect(distributeTotal(entry, total).appearance).toBe(Math.min(3, total));
    });
  });

  it('is reverted by undoSetTotal', () => {
    checkEveryTotal((states, total) => {
      const entry = buildEntryFromStates(states);

      expect(listScores(undoSetTotal(setTotal(entry, total)))).toEqual(listScores(entry));
    });
  });
});

describe('distributeTotal', () => {
  const diacetylEntry = buildScoredEntry({answers: {'aroma.diacetyl': 2, 'flavor.diacetyl': 2}});

  it('turns 11/3/18/5/6 with aroma and flavor deductions into 7/3/10/4/5 for 29', () => {
    expect([listScores(diacetylEntry), listDistributedScores(diacetylEntry, 29)]).toEqual([
      [11, 3, 18, 5, 6],
      [7, 3, 10, 4, 5],
    ]);
  });

  it('takes twice as much from a section with deductions as from an equal one without', () => {
    const states = [10, 3, 10, 0, 0].map((adjustedScore, index) => ({adjustedScore, hasDeductions: index === 2}));

    expect(listDistributedScores(buildEntryFromStates(states), 17)).toEqual([8, 3, 6, 0, 0]);
  });

  it('changes nothing for the current total', () => {
    expect(listDistributedScores(diacetylEntry, 43)).toEqual([11, 3, 18, 5, 6]);
  });

  it('leaves no section at 0 while another is above 1', () => {
    expect(listDistributedScores(diacetylEntry, 7)).toEqual([1, 3, 1, 1, 1]);
  });

  it('lowers an Appearance with deductions along with the others', () => {
    expect(distributeTotal(buildScoredEntry({answers: {'appearance.sediment': 1}}), 20).appearance).toBe(1);
  });

  it.each([-1, 51, 29.5, NaN])('throws for the total %s', total => {
    expect(() => distributeTotal(diacetylEntry, total)).toThrow(
      `targetTotal must be an integer in 0..50, received ${total}`,
    );
  });
});

describe('undoSetTotal', () => {
  it('lets an untouched score follow the suggestion again', () => {
    const context = buildContext();
    const entry = undoSetTotal(setTotal(buildScoredEntry(), 29));

    const {results} = setAnswer(entry, context, context.descriptors.get('aroma.diacetyl'), {
      value: 4,
      appropriate: null,
    });

    expect(getFinalScore(results.aroma)).toBe(10);
  });

  it('reverts only the last Set total', () => {
    expect(getTotal(undoSetTotal(undoSetTotal(setTotal(setTotal(buildScoredEntry(), 35), 29))))).toBe(35);
  });

  it('changes nothing after the judge adjusts a section', () => {
    const entry = setSectionScore(setTotal(buildScoredEntry(), 29), 'appearance', 2);

    expect(getTotal(undoSetTotal(entry))).toBe(28);
  });

  it('returns a reviewed entry to draft when a section loses its only score', () => {
    expect(undoSetTotal({...setTotal(EMPTY_ENTRY, 29), isReviewed: true}).isReviewed).toBe(false);
  });
});
