import {assessAnswers} from '../src/domain/assessment';
import {buildStyleProfile} from '../src/domain/style';
import {BUILT_IN_DESCRIPTORS} from '../src/guidelines/descriptorCatalog';

export function buildStyle(overrides = {}) {
  return {
    id: '99Z',
    code: '99Z',
    name: 'Test Ale',
    category: 'Test Beer',
    needsSpecialInfo: false,
    specialInfoPrompt: null,
    acceptsBaseStyle: false,
    isSour: false,
    vitalStatistics: null,
    expectations: {},
    inappropriate: [],
    commonProblems: [],
    ...overrides,
  };
}

/** Each value of `values` is a number or a complete answer. */
export function buildAnswers(values) {
  return Object.fromEntries(
    Object.entries(values).map(([id, value]) => [id, typeof value === 'number' ? {value, appropriate: null} : value]),
  );
}

export function buildEvaluation({
  style = buildStyle(),
  baseStyle = null,
  answers = {},
  descriptors = BUILT_IN_DESCRIPTORS,
  ...overrides
} = {}) {
  const styleProfile = buildStyleProfile(style, baseStyle);
  return {
    entryId: 'entry-1',
    position: 'A',
    style: styleProfile,
    assessments: assessAnswers(buildAnswers(answers), descriptors, styleProfile),
    faultFreeSections: [],
    overallRatings: {accuracy: null, technical: null, intangibles: null},
    acceptedAdviceIds: [],
    ...overrides,
  };
}
