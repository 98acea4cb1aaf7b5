import fc from 'fast-check';
import {listAdvice} from '../src/domain/comments/advice';
import {draftComment, draftSentence} from '../src/domain/comments/draftComment';
import {getAttributeId} from '../src/domain/descriptor';
import {getSectionAssessments} from '../src/domain/evaluation';
import {SCALES} from '../src/domain/scales';
import {DESCRIPTOR_SECTIONS, SECTIONS} from '../src/domain/sections';
import {STYLES} from '../src/guidelines/styleCatalog';
import {buildContext, buildCustomDescriptor, buildEvaluation} from './builders';

const SEED = 2021;
const RUNS_PER_STYLE = 2;

const CUSTOM_DESCRIPTORS = DESCRIPTOR_SECTIONS.flatMap(section =>
  ['Yuzu', 'elderberries', 'MSG'].map(name =>
    buildCustomDescriptor(name, {section, defaultAppropriate: name !== 'MSG'}),
  ),
);
const DESCRIPTORS_BY_ID = buildContext({customDescriptors: CUSTOM_DESCRIPTORS}).descriptors;
const DESCRIPTORS = [...DESCRIPTORS_BY_ID.values()];
const ATTRIBUTES = DESCRIPTORS.filter(({kind}) => kind === 'attribute');

/** The word that shows an attribute is being described, where it is not the attribute's term. */
const ATTRIBUTE_PATTERNS = {
  hops: /\bhop (aroma|flavor|character)/,
  esters: /\bester/,
  finish: /\bfinish\b(?! (a|the) glass)/,
  color: /\b(straw|yellow|gold|amber|copper|black|color)\b/,
  clarity: /\b(brilliant|clear(?! technical)|hazy|haze|clarity)/,
  head_size: /\b(small|medium|large\b|huge|no head\b(?! retention)|of head\b(?! retention)|oversized)/,
  retention: /\b(retention|lasts|fades|collapses|persistent)/,
  head_color: /\b(white|beige|tan)\b/,
  head_texture: /\b(creamy|frothy|rocky|coarse)\b/,
  hue: /\b(tinted|tinged)\b/,
};
const RETENTION_PATTERNS = [
  /collapses at once|no (head )?retention/,
  /fades quickly|short/,
  /moderate/,
  /lasts well|long/,
  /very long/,
];

function buildAnswerArbitrary(descriptors) {
  return fc
    .tuple(fc.constantFrom(...descriptors), fc.nat(59), fc.constantFrom(null, null, null, null, true, false))
    .map(([{id, scaleId}, number, appropriate]) => [id, {value: number % SCALES[scaleId].labels.length, appropriate}]);
}

/** Attributes and the style's own descriptors are drawn often, so that folding and ranges are exercised. */
function buildInputArbitrary(style) {
  const styleDescriptors = DESCRIPTORS.filter(({id, kind}) => id in style.expectations || kind === 'custom');
  const answer = fc.oneof(...[ATTRIBUTES, styleDescriptors, DESCRIPTORS].map(buildAnswerArbitrary));
  const rating = fc.constantFrom(null, 1, 2, 3, 4, 5);
  return fc.record({
    style: fc.constant(style),
    baseStyle: fc.option(fc.constantFrom(...STYLES.filter(({acceptsBaseStyle}) => !acceptsBaseStyle))),
    answers: fc
      .oneof(fc.array(answer, {maxLength: 6}), fc.array(answer, {minLength: 30, maxLength: 120, size: 'max'}))
      .map(Object.fromEntries),
    entryId: fc.uuid(),
    position: fc.constantFrom('A', 'B'),
    faultFreeSections: fc.subarray([...DESCRIPTOR_SECTIONS]),
    overallRatings: fc.record({accuracy: rating, technical: rating, intangibles: rating}),
  });
}

const INPUTS = STYLES.flatMap((style, index) =>
  fc.sample(buildInputArbitrary(style), {seed: SEED + index, numRuns: RUNS_PER_STYLE}),
);

function buildEvaluationWithAdvice(input) {
  const evaluation = buildEvaluation({descriptors: DESCRIPTORS_BY_ID, ...input});
  return {...evaluation, acceptedAdviceIds: listAdvice(evaluation).map(({id}) => id)};
}

const EVALUATIONS = INPUTS.map(buildEvaluationWithAdvice);

function draftSheet(evaluation) {
  return SECTIONS.map(section => draftComment(evaluation, section))
    .filter(Boolean)
    .join(' ');
}

function splitSentences(text) {
  return text.split(/(?<=\.) /).filter(Boolean);
}

function buildTermPattern({key, term}) {
  return ATTRIBUTE_PATTERNS[key] ?? new RegExp(`(?<![\\w-])${term.toLowerCase()}(?![\\w-])`);
}

function isStated({descriptor, scale, value}, sentence) {
  const label = scale.labels[value];
  if (descriptor.key === 'retention') {
    return RETENTION_PATTERNS[value].test(sentence);
  }
  if (scale.isOrdinal) {
    return sentence.includes(label);
  }
  const hasValue = value === 0 ? /\b(no|none|any)\b/.test(sentence) : sentence.includes(label);
  return hasValue && buildTermPattern(descriptor).test(sentence);
}

/** Removes the words that `assessments` account for, longest first, since one term can contain another. */
function removeAnsweredWords(comment, assessments, style) {
  const phrases = assessments.flatMap(({descriptor, scale, value}) => [
    descriptor.term,
    `(${descriptor.reference})`,
    ...(scale.isOrdinal ? [scale.labels[value]] : []),
    ...(getAttributeId(descriptor) ? ['malt', 'hop character', 'esters', 'ester'] : []),
    ...(descriptor.key === 'balance' ? ['malt', 'bitterness', 'sourness'] : []),
    ...(descriptor.key === 'warmth' ? ['alcohol'] : []),
    ...(descriptor.key === 'finish' ? ['sweet'] : []),
    ...(descriptor.key === 'clarity' ? ['brilliantly clear'] : []),
  ]);
  return [style.name, style.baseStyleName ?? style.name, ...phrases]
    .sort((first, second) => second.length - first.length)
    .reduce((text, phrase) => text.replaceAll(phrase.toLowerCase(), '#'), comment.toLowerCase());
}

function listUnansweredMentions(comment, assessments, style, descriptors) {
  const text = removeAnsweredWords(comment, assessments, style);
  const answeredKeys = new Set(assessments.map(({descriptor}) => descriptor.key));
  return descriptors
    .filter(descriptor => !answeredKeys.has(descriptor.key) && buildTermPattern(descriptor).test(text))
    .map(({id}) => `${id}: ${comment}`);
}

describe('for seeded answers in every style', () => {
  test('draftSentence states each answer with its value', () => {
    const failures = EVALUATIONS.flatMap(evaluation =>
      evaluation.assessments.flatMap(assessment => {
        const {id, section} = assessment.descriptor;
        const sentence = draftSentence(evaluation, section, id);
        return isStated(assessment, sentence.toLowerCase()) ? [] : [`${id} ${assessment.value}: ${sentence}`];
      }),
    );

    expect(failures).toEqual([]);
  });

  test('draftSentence relates each answer with a deduction to the style', () => {
    const failures = EVALUATIONS.flatMap(evaluation =>
      evaluation.assessments
        .filter(({deductionTenths}) => deductionTenths > 0)
        .map(({descriptor}) => draftSentence(evaluation, descriptor.section, descriptor.id))
        .filter(sentence => !/style|out of place|no place/.test(sentence)),
    );

    expect(failures).toEqual([]);
  });

  test('draftSentence relates each answer below its range to the style, with or without a deduction', () => {
    const failures = EVALUATIONS.flatMap(evaluation =>
      evaluation.assessments
        .filter(({verdict}) => verdict === 'tooLow')
        .map(({descriptor}) => draftSentence(evaluation, descriptor.section, descriptor.id))
        .filter(sentence => !sentence.includes('style')),
    );

    expect(failures).toEqual([]);
  });

  test('draftComment mentions no unanswered descriptor of its section', () => {
    const failures = EVALUATIONS.flatMap(evaluation =>
      DESCRIPTOR_SECTIONS.flatMap(section =>
        listUnansweredMentions(
          draftComment(evaluation, section),
          getSectionAssessments(evaluation, section),
          evaluation.style,
          DESCRIPTORS.filter(descriptor => descriptor.section === section),
        ),
      ),
    );

    expect(failures).toEqual([]);
  });

  test('draftComment mentions no unanswered descriptor in Overall without advice', () => {
    const failures = EVALUATIONS.flatMap(evaluation => {
      const comment = draftComment({...evaluation, acceptedAdviceIds: []}, 'overall');
      return listUnansweredMentions(comment, evaluation.assessments, evaluation.style, DESCRIPTORS);
    });

    expect(failures).toEqual([]);
  });

  test('positions A and B share no sentence across all entries', () => {
    const [sentencesA, sentencesB] = ['A', 'B'].map(position =>
      EVALUATIONS.flatMap(evaluation => splitSentences(draftSheet({...evaluation, position}))),
    );
    const sentenceSetA = new Set(sentencesA);

    expect(sentencesB.filter(sentence => sentenceSetA.has(sentence))).toEqual([]);
  });

  test('listAdvice returns the same ids in positions A and B', () => {
    const [idsA, idsB] = ['A', 'B'].map(position =>
      EVALUATIONS.map(evaluation => listAdvice({...evaluation, position}).map(({id}) => id)),
    );

    expect(idsB).toEqual(idsA);
  });

  test.each([
    ['placeholder', /[{}|]|undefined|null/],
    ['doubled word', /(?<![\w-])(\w+),? \1(?![\w-])/i],
    ['wrong article', /\ba [aeiou]|\ban [^aeiou]/i],
    ['stray punctuation', /\s[,.;)]|[,.;(][,.;)]|\(\s|\s\s|[,;]\S/],
    ['sentence without a capital', /^[^A-Z]/],
    ['sentence without a period', /[^.]$/],
  ])('a sheet has no %s', (_, pattern) => {
    const sentences = EVALUATIONS.flatMap(evaluation => splitSentences(draftSheet(evaluation)));

    expect(sentences.filter(sentence => pattern.test(sentence))).toEqual([]);
  });

  test('a sheet has no note text', () => {
    const likelyCauses = DESCRIPTORS.flatMap(descriptor => descriptor.likelyCauses ?? []);

    const failures = EVALUATIONS.flatMap(evaluation => {
      const sheet = draftSheet(evaluation).toLowerCase();
      const notes = [...likelyCauses, ...evaluation.style.commonProblems.map(({text}) => text)];
      return notes.filter(note => sheet.includes(note.toLowerCase()));
    });

    expect(failures).toEqual([]);
  });

  test('a sheet is the same when regenerated from answers in reverse order', () => {
    const regenerated = INPUTS.map(input =>
      buildEvaluationWithAdvice({...input, answers: Object.fromEntries(Object.entries(input.answers).reverse())}),
    );

    expect(regenerated.map(draftSheet)).toEqual(EVALUATIONS.map(draftSheet));
  });
});
