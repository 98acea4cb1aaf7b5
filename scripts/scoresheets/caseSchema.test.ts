import {casesSchema} from './caseSchema';

const BASE_CASE = {
  judge: {name: 'Sam Lee'},
  flight: {name: 'Table 3', date: '2027-03-14', position: 'A'},
  entry: {entryNumber: '73', styleId: '1A'},
};

const parseCase = (key, fields) => casesSchema.safeParse([{...BASE_CASE, [key]: {...BASE_CASE[key], ...fields}}]);
const listErrors = ({error}) => error?.issues.map(({path, message}) => `${path.join('/')}: ${message}`);

describe('casesSchema', () => {
  it('accepts an answer as a number or as an object', () => {
    const {data} = parseCase('answers', {'aroma.malt': 1, 'aroma.esters': {value: 2, appropriate: true}});

    expect(data[0].answers).toEqual({
      'aroma.malt': {value: 1, appropriate: null},
      'aroma.esters': {value: 2, appropriate: true},
    });
  });

  it('accepts null for optional text', () => {
    expect(parseCase('judge', {judgeId: null, email: null}).data[0].judge).toMatchObject({judgeId: null, email: null});
  });

  it('normalizes the judge ID as the profile form does', () => {
    expect(parseCase('judge', {judgeId: 'temp0417'}).data[0].judge.judgeId).toBe('TEMP0417');
  });

  describe.each([
    ['judge', 'name', 80, ''],
    ['judge', 'otherQualification', 80, ''],
    ['judge', 'email', 120, '@example.org'],
    ['flight', 'name', 80, ''],
    ['flight', 'competitionName', 80, ''],
    ['entry', 'entryNumber', 12, ''],
    ['entry', 'specialInfo', 600, ''],
    ['entry', 'bottleNotes', 300, ''],
  ])('%s.%s', (key, field, maxLength, suffix) => {
    it(`accepts ${maxLength} characters`, () => {
      expect(parseCase(key, {[field]: suffix.padStart(maxLength, 'a')}).success).toBe(true);
    });

    it(`rejects ${maxLength + 1} characters`, () => {
      expect(listErrors(parseCase(key, {[field]: suffix.padStart(maxLength + 1, 'a')}))).toEqual([
        `0/${key}/${field}: Use ${maxLength} characters or fewer.`,
      ]);
    });
  });

  it.each([
    ['judge', {name: ' '}, '0/judge/name: Enter your name.'],
    ['judge', {judgeId: '12'}, '0/judge/judgeId: Use a letter or TEMP'],
    ['flight', {date: '2027-02-30'}, '0/flight/date: Invalid ISO date'],
    ['entry', {entryNumber: ''}, '0/entry/entryNumber: entryNumber must not be empty'],
    ['entry', {styleId: '99Z'}, '0/entry/styleId: unknown style id "99Z"'],
    ['entry', {baseStyleId: '99Z'}, '0/entry/baseStyleId: unknown style id "99Z"'],
    ['entry', {baseStyle: '15B'}, '0/entry: Unrecognized key: "baseStyle"'],
    ['answers', {'aroma.butter': 1}, 'unknown descriptor id "aroma.butter"'],
    ['answers', {'appearance.clarity': 4}, 'value 4 is outside the scale of "appearance.clarity"'],
    ['answers', {'aroma.malt': -1}, '0/answers/aroma.malt/value: Too small'],
    ['answers', {'aroma.malt': 'low'}, 'expected number, received string'],
    ['answers', {'aroma.malt': null}, 'expected object, received null'],
    ['overallRatings', {accuracy: 6}, '0/overallRatings/accuracy: Too big'],
    ['sectionOverrides', {aroma: {score: 13}}, '0/sectionOverrides/aroma/score: Too big'],
    ['sectionOverrides', {taste: {score: 1}}, '0/sectionOverrides: Unrecognized key: "taste"'],
  ])('rejects %s with %j', (key, fields, expectedError) => {
    expect(listErrors(parseCase(key, fields))).toEqual([expect.stringContaining(expectedError)]);
  });

  it('rejects a targetTotal of 51', () => {
    expect(listErrors(casesSchema.safeParse([{...BASE_CASE, targetTotal: 51}]))).toEqual([
      expect.stringContaining('0/targetTotal: Too big'),
    ]);
  });
});
