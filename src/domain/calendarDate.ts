// A calendar date is `YYYY-MM-DD` text. It is never parsed as an instant, so no time zone can shift it.

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function splitDate(date: string): {year: string; monthName: string; day: number} {
  return {
    year: date.slice(0, 4),
    monthName: MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '',
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the calendar date of `time` in the device's time zone. */
export function getLocalDate(time: Date): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return `${time.getFullYear()}-${padNumber(time.getMonth() + 1)}-${padNumber(time.getDate())}`;
}

export function formatLongDate(date: string): string {
  const {year, monthName, day} = splitDate(date);
  return `${monthName} ${day}, ${year}`;
}

/** Omits the year when it is the year of `currentDate`. */
export function formatShortDate(date: string, currentDate: string): string {
  const {year, monthName, day} = splitDate(date);
  const monthAndDay = `${monthName.slice(0, 3)} ${day}`;
  return currentDate.startsWith(year) ? monthAndDay : `${monthAndDay}, ${year}`;
}
