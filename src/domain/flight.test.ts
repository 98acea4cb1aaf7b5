import {compareNewestFirst, flightFormSchema} from './flight';

const FORM_VALUES = {
  name: 'Table 3',
  competitionName: '',
  date: '2027-03-14',
  position: 'A',
  coJudge: '',
  scoreTolerance: 7,
  usesUploadFileNames: false,
};

describe('flightFormSchema', () => {
  it('stores empty optional fields as null', () => {
    expect(flightFormSchema.parse(FORM_VALUES)).toMatchObject({competitionName: null, coJudge: null});
  });

  it.each([
    ['name', ' '],
    ['date', '2027-02-30'],
    ['position', 'C'],
  ])('rejects the %s "%s"', (key, value) => {
    expect(flightFormSchema.safeParse({...FORM_VALUES, [key]: value}).error.issues).toMatchObject([{path: [key]}]);
  });
});

test('compareNewestFirst orders by date, then by creation time', () => {
  const flights = [
    {name: 'Saturday', date: '2027-03-13', createdAt: '2027-03-15T09:00:00.000Z'},
    {name: 'Sunday morning', date: '2027-03-14', createdAt: '2027-03-14T09:00:00.000Z'},
    {name: 'Sunday afternoon', date: '2027-03-14', createdAt: '2027-03-14T14:00:00.000Z'},
  ];

  expect(flights.sort(compareNewestFirst).map(({name}) => name)).toEqual([
    'Sunday afternoon',
    'Sunday morning',
    'Saturday',
  ]);
});
