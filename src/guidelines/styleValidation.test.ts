import {buildStyle} from '../../test/builders';
import {STYLES} from './styleCatalog';
import {validateStyles} from './styleValidation';

const REQUIRED_EXPECTATIONS = {
  'mouthfeel.body': {min: 1, max: 2},
  'mouthfeel.carbonation': {min: 2, max: 3},
  'flavor.bitterness': {min: 2, max: 3},
};

function buildRecord({expectations = {}, ...overrides} = {}) {
  return buildStyle({expectations: {...REQUIRED_EXPECTATIONS, ...expectations}, ...overrides});
}

function validateRecord(overrides) {
  return validateStyles([buildRecord(overrides)]);
}

function validateCommonProblem(problem) {
  return validateRecord({commonProblems: [{text: 'possible cause', ...problem}]});
}

describe('validateStyles', () => {
  it('accepts the bundled styles', () => {
    expect(validateStyles(STYLES)).toEqual([]);
  });

  it.each([
    ['expectations', {expectations: {'aroma.yuzu': {min: 0, max: 1}}}],
    ['inappropriate', {inappropriate: ['aroma.yuzu']}],
    ['commonProblems', {commonProblems: [{descriptorId: 'aroma.yuzu', threshold: 1, text: 'possible cause'}]}],
  ])('rejects an unknown descriptor id in %s', (field, overrides) => {
    expect(validateRecord(overrides)).toEqual([`99Z ${field}: unknown descriptor id aroma.yuzu`]);
  });

  it('rejects an inverted range', () => {
    expect(validateRecord({expectations: {'aroma.hops': {min: 3, max: 2}}})).toEqual([
      '99Z expectations.aroma.hops: min must not exceed max',
    ]);
  });

  it("rejects a max above the descriptor's scale", () => {
    expect(validateRecord({expectations: {'appearance.clarity': {min: 0, max: 4}}})).toEqual([
      '99Z expectations: appearance.clarity max 4 is outside the scale range 0..3',
    ]);
  });

  it.each([-1, 0.5])('rejects the min %d', min => {
    expect(validateRecord({expectations: {'aroma.hops': {min, max: 2}}})).toEqual([
      expect.stringContaining('99Z expectations.aroma.hops.min: '),
    ]);
  });

  it('rejects the range 0..0 on an intensity scale', () => {
    expect(validateRecord({expectations: {'aroma.hops': {min: 0, max: 0}}})).toEqual([
      '99Z expectations: aroma.hops has the intensity range 0..0; list it in inappropriate instead',
    ]);
  });

  it('accepts the range 0..0 on an ordinal scale', () => {
    expect(validateRecord({expectations: {'appearance.head_color': {min: 0, max: 0}}})).toEqual([]);
  });

  it('rejects a descriptor that is both expected and inappropriate', () => {
    expect(validateRecord({inappropriate: ['flavor.bitterness']})).toEqual([
      '99Z inappropriate: flavor.bitterness is also in expectations',
    ]);
  });

  it('rejects an ordinal descriptor listed as inappropriate', () => {
    expect(validateRecord({inappropriate: ['flavor.finish']})).toEqual([
      '99Z inappropriate: flavor.finish has an ordinal scale; give it a range instead',
    ]);
  });

  it.each(Object.keys(REQUIRED_EXPECTATIONS))('rejects a style without %s', descriptorId => {
    const {[descriptorId]: omittedRange, ...expectations} = REQUIRED_EXPECTATIONS;

    expect(validateStyles([buildStyle({expectations})])).toEqual([
      `99Z expectations: ${descriptorId} is required when acceptsBaseStyle is false`,
    ]);
  });

  it('accepts a style without expectations that accepts a base style', () => {
    expect(validateStyles([buildStyle({acceptsBaseStyle: true})])).toEqual([]);
  });

  it('accepts bitterness listed as inappropriate instead of a range', () => {
    const {'flavor.bitterness': omittedRange, ...expectations} = REQUIRED_EXPECTATIONS;

    expect(validateStyles([buildStyle({expectations, inappropriate: ['flavor.bitterness']})])).toEqual([]);
  });

  it('rejects a sour style with a balance range', () => {
    expect(validateRecord({isSour: true, expectations: {'flavor.balance': {min: 3, max: 4}}})).toEqual([
      '99Z expectations: flavor.balance must have no range when isSour is true',
    ]);
  });

  it('rejects a duplicate id', () => {
    expect(validateStyles([buildRecord(), buildRecord({name: 'Other Ale'})])).toEqual([
      '99Z id: duplicates an earlier record',
    ]);
  });

  it('rejects required special info without a prompt', () => {
    expect(validateRecord({needsSpecialInfo: true})).toEqual([
      '99Z specialInfoPrompt: must not be null when needsSpecialInfo is true',
    ]);
  });

  it('rejects a common problem that matches the max of the range', () => {
    expect(validateCommonProblem({descriptorId: 'flavor.bitterness', threshold: 3})).toEqual([
      '99Z commonProblems: flavor.bitterness threshold 3 matches the in-style value 3',
    ]);
  });

  it('rejects a deficiency that matches the min of the range', () => {
    expect(validateCommonProblem({descriptorId: 'flavor.bitterness', threshold: 2, isDeficiency: true})).toEqual([
      '99Z commonProblems: flavor.bitterness threshold 2 matches the in-style value 2',
    ]);
  });

  it('rejects a common problem on a descriptor that the style allows at any intensity', () => {
    expect(validateCommonProblem({descriptorId: 'aroma.citrus', threshold: 2})).toEqual([
      '99Z commonProblems: aroma.citrus threshold 2 matches the in-style value 2',
    ]);
  });

  it("rejects a common problem with a threshold above the descriptor's scale", () => {
    expect(validateCommonProblem({descriptorId: 'aroma.dms', threshold: 5})).toEqual([
      '99Z commonProblems: aroma.dms threshold 5 is outside the scale range 0..4',
    ]);
  });

  it('rejects an unknown field of a record', () => {
    expect(validateRecord({description: 'text'})).toEqual(['99Z record: Unrecognized key: "description"']);
  });

  it('rejects an unknown field of a common problem', () => {
    expect(validateCommonProblem({descriptorId: 'aroma.dms', threshold: 1, isDeficient: true})).toEqual([
      '99Z commonProblems.0: Unrecognized key: "isDeficient"',
    ]);
  });

  it('identifies a record without an id by its index', () => {
    expect(validateStyles([buildRecord(), null])).toEqual([expect.stringContaining('index 1 record: ')]);
  });
});
