import { countDaysBetween, shiftDate, shiftMonth, toLocalDate } from './dates';

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it.each([
  ['2027-03-15', -2, '2027-03-13'],
  ['2028-02-28', 1, '2028-02-29'],
])('shifts the date %s by %d days to %s', (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-03', -5)).toBe('2026-10');
});

it('uses the local date: 17:30 on 3 March at UTC−8 is 3 March', () => {
  expect(toLocalDate(new Date('2027-03-04T01:30:00Z'))).toBe('2027-03-03');
});
