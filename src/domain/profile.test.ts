import {EMPTY_PROFILE, formatRank, profileFormSchema} from './profile';

function parseForm(fields) {
  const emptyFields = {judgeId: '', rank: 'No rank', qualifications: [], otherQualification: '', email: ''};
  return profileFormSchema.safeParse({name: 'Alex Morgan', ...emptyFields, ...fields});
}

const listErrors = fields => parseForm(fields).error?.issues.map(({path, message}) => `${path[0]}: ${message}`);

describe('profileFormSchema', () => {
  it('stores empty optional fields as null', () => {
    expect(parseForm({email: '  '}).data).toMatchObject({judgeId: null, otherQualification: null, email: null});
  });

  it('rejects a blank name', () => {
    expect(listErrors({name: '  '})).toEqual(['name: Enter your name.']);
  });

  it('rejects a name of 81 characters', () => {
    expect(listErrors({name: 'a'.repeat(81)})).toEqual(['name: Use 80 characters or fewer.']);
  });

  it.each([
    ['temp0417', 'TEMP0417'],
    [' a1234 ', 'A1234'],
  ])('stores the judge ID "%s" as %s', (judgeId, expectedId) => {
    expect(parseForm({judgeId}).data.judgeId).toBe(expectedId);
  });

  it.each(['1234', 'A123', 'A12345', 'AB1234', 'TEMP417', 'A 1234', 'É1234'])('rejects the judge ID %s', judgeId => {
    expect(listErrors({judgeId})).toEqual(['judgeId: Use a letter or TEMP, then four digits, like A1234.']);
  });

  it.each(['alex@example.org', "o'brien+judge@mail.example.co.uk", 'zoë@bücher.example'])('accepts %s', email => {
    expect(parseForm({email}).data.email).toBe(email);
  });

  it.each(['alex', 'alex@example', 'alex@example..org', 'a b@example.org', 'a@b@example.org'])('rejects %s', email => {
    expect(listErrors({email})).toEqual(['email: Enter an address like name@example.org.']);
  });

  it('rejects a rank that is not listed', () => {
    expect(parseForm({rank: 'Wizard'}).success).toBe(false);
  });
});

describe('formatRank', () => {
  it('returns the rank alone without qualifications', () => {
    expect(formatRank({...EMPTY_PROFILE, rank: 'Certified'})).toBe('Certified');
  });

  it('appends the qualifications, then the free text', () => {
    const fields = {rank: 'Provisional', qualifications: ['Professional Brewer'], otherQualification: 'Maltster'};

    expect(formatRank({...EMPTY_PROFILE, ...fields})).toBe('Provisional, Professional Brewer, Maltster');
  });
});
