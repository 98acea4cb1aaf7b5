import {formatLongDate, formatShortDate, getLocalDate} from './calendarDate';

// Jest gives tests a copy of process.env, in which TZ has no effect.
const {env: nodeEnvironment} = process.getBuiltinModule('node:process');

describe.each([
  ['Pacific/Honolulu', '2027-03-14T23:30:00-10:00'],
  ['Pacific/Tongatapu', '2027-03-14T00:30:00+13:00'],
])('in %s at %s', (timeZone, time) => {
  const originalTimeZone = nodeEnvironment.TZ;

  beforeAll(() => {
    nodeEnvironment.TZ = timeZone;
  });

  afterAll(() => {
    if (originalTimeZone === undefined) {
      delete nodeEnvironment.TZ;
    } else {
      nodeEnvironment.TZ = originalTimeZone;
    }
  });

  it('getLocalDate returns March 14, not the UTC date', () => {
    expect(getLocalDate(new Date(time))).toBe('2027-03-14');
  });

  it('formatLongDate returns March 14', () => {
    expect(formatLongDate('2027-03-14')).toBe('March 14, 2027');
  });

  it('formatShortDate returns Mar 14', () => {
    expect(formatShortDate('2027-03-14', getLocalDate(new Date(time)))).toBe('Mar 14');
  });
});

test('getLocalDate pads the month and the day', () => {
  expect(getLocalDate(new Date(2027, 0, 5))).toBe('2027-01-05');
});

test('formatShortDate includes the year for a date in another year', () => {
  expect(formatShortDate('2026-12-01', '2027-01-05')).toBe('Dec 1, 2026');
});
