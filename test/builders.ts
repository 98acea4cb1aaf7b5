import {assessAnswers} from '../src/domain/assessment';
import {convertToDescriptor} from '../src/domain/customDescriptor';
import {createEntry} from '../src/domain/entry';
import {recomputeResults} from '../src/domain/results';
import {SECTIONS} from '../src/domain/sections';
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

export function buildCustomDescriptor(name, {section = 'flavor', defaultAppropriate = true} = {}) {
  const id = `${section}.custom-${name}`;
  return convertToDescriptor({id, name, section, defaultAppropriate, createdAt: '2027-03-14T09:00:00.000Z'});
}

export function buildContext({style = buildStyle(), baseStyle = null, customDescriptors = [], position = 'A'} = {}) {
  const descriptors = new Map([...BUILT_IN_DESCRIPTORS, ...customDescriptors.map(item => [item.id, item])]);
  return {style: buildStyleProfile(style, baseStyle), descriptors, position};
}

/** Returns a draft entry whose results are computed from `answers` in `context`. */
export function buildEntry({answers = {}, context = buildContext(), ...overrides} = {}) {
  const entry = createEntry({
    id: 'entry-1',
    flightId: 'flight-1',
    sortKey: 0,
    createdAt: '2027-03-14T09:00:00.000Z',
    entryNumber: '1042',
    styleId: '99Z',
    baseStyleId: null,
    specialInfo: null,
    isBottleAcceptable: false,
    bottleNotes: null,
  });
  return {
    ...recomputeResults({...entry, ...overrides, answers: buildAnswers(answers)}, context, SECTIONS),
    ...overrides,
  };
}

/** Returns an entry with an answer in every section. Without `answers` it scores 12, 3, 20, 5 and 6. */
export function buildScoredEntry({answers = {}, ...overrides} = {}) {
  return buildEntry({
    answers: {'aroma.malt': 2, 'appearance.color': 2, 'flavor.malt': 2, 'mouthfeel.body': 2, ...answers},
    overallRatings: {accuracy: 3, technical: 3, intangibles: 3},
    ...overrides,
  });
}

export function buildExportedEntry(overrides = {}) {
  const exportRecord = {
    exportedAt: '2027-03-14T10:00:00.000Z',
    filePath: '1042.pdf',
    flightHeading: 'Table 3',
    entryIndex: 0,
  };
  return buildScoredEntry({isReviewed: true, exportRecord, ...overrides});
}
