import {findExcessiveGap, parseTotal, proposeConsensusScore} from './consensus';

test.each([
  [36, 29, 7, null],
  [36, 28, 7, 8],
  [28, 36, 7, 8],
  [36, 30, 5, 6],
  [36, 36, 0, null],
])('findExcessiveGap returns, for %i and %i with tolerance %i, %s', (total, coJudgeTotal, tolerance, expectedGap) => {
  expect(findExcessiveGap(total, coJudgeTotal, tolerance)).toBe(expectedGap);
});

test.each([
  [36, 28, 32],
  [36, 29, 33],
  [29, 36, 33],
])('proposeConsensusScore returns, for %i and %i, %i', (total, coJudgeTotal, expectedScore) => {
  expect(proposeConsensusScore(total, coJudgeTotal)).toBe(expectedScore);
});

test.each([
  ['0', 0],
  [' 50 ', 50],
  ['51', null],
  ['3.5', null],
  ['', null],
])('parseTotal of "%s" returns %s', (text, total) => {
  expect(parseTotal(text)).toBe(total);
});
