import { formatDate } from './formatDate';

const NOW = new Date(2027, 0, 8, 10, 0);

it.each([
  ['09:32', new Date(2027, 0, 8, 9, 32)],
  ['Yesterday', new Date(2027, 0, 7, 23, 59)],
  ['5 Jan', new Date(2027, 0, 5)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('formats a local date as %s', (expectedText, date) => {
  expect(formatDate(date.toISOString(), NOW)).toBe(expectedText);
});
