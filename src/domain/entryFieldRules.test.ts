import {buildStyle} from '../../test/builders';
import {findEntryNumberProblem, findSpecialInfoProblem} from './entryFieldRules';

test.each([
  [' ', 'Enter the entry number.'],
  [' 123456789012 ', null],
  ['1234567890123', 'Use 12 characters or fewer.'],
])('findEntryNumberProblem for %j returns %j', (entryNumber, expectedProblem) => {
  expect(findEntryNumberProblem(entryNumber)).toBe(expectedProblem);
});

test('findSpecialInfoProblem names a style that needs ingredients when they are blank', () => {
  const style = buildStyle({name: 'Fruit Beer', needsSpecialInfo: true});

  expect(findSpecialInfoProblem(' ', style)).toBe(
    'Fruit Beer needs its special ingredients. Enter what the brewer declared.',
  );
});

test.each([
  [0, null],
  [600, null],
  [601, 'Use 600 characters or fewer.'],
])('findSpecialInfoProblem for %i optional characters returns %j', (length, expectedProblem) => {
  expect(findSpecialInfoProblem('x'.repeat(length), buildStyle())).toBe(expectedProblem);
});
