import {listAdvice} from '../src/domain/comments/advice';
import {SCALES} from '../src/domain/scales';
import {BUILT_IN_DESCRIPTORS} from '../src/guidelines/descriptorCatalog';
import {buildEvaluation, buildStyle} from './builders';

describe.each(['A', 'B'])('in position %s', position => {
  const scoredDescriptors = [...BUILT_IN_DESCRIPTORS.values()].filter(({scaleId}) => SCALES[scaleId].isScored);

  function listAdviceTexts(id, answer, range) {
    const style = buildStyle({expectations: range === undefined ? {} : {[id]: range}});
    return listAdvice(buildEvaluation({position, style, answers: {[id]: answer}})).map(({text}) => text);
  }

  test.each([
    ['too low', 1, {min: 2, max: 3}],
    ['too high', 3, {min: 0, max: 1}],
    ['marked inappropriate', {value: 2, appropriate: false}, undefined],
  ])('listAdvice returns one piece for every scored descriptor that is %s', (_, answer, range) => {
    const failures = scoredDescriptors.filter(({id}) => listAdviceTexts(id, answer, range).length !== 1);

    expect(failures).toEqual([]);
  });

  test('listAdvice returns different advice for each fault', () => {
    const faults = scoredDescriptors.filter(({kind}) => kind === 'fault');

    const texts = faults.flatMap(({id}) => listAdviceTexts(id, 2));

    expect(new Set(texts).size).toBe(new Set(faults.map(({key}) => key)).size);
  });

  test('listAdvice returns different advice for too low and too high for every scored descriptor', () => {
    const range = {min: 2, max: 2};

    const failures = scoredDescriptors.filter(
      ({id}) => listAdviceTexts(id, 1, range)[0] === listAdviceTexts(id, 3, range)[0],
    );

    expect(failures).toEqual([]);
  });
});
