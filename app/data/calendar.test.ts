import { getCalendarWeeks } from './calendar';

it.each([
  ['US', '2027-02-28'],
  ['DE', '2027-03-01'],
])('starts March 2027 in region %s on %s', (region, expected) => {
  expect(getCalendarWeeks('2027-03', region)[0][0]).toBe(expected);
});

it('includes the last day of a month that spans six weeks', () => {
  expect(getCalendarWeeks('2027-01', 'US').at(-1)).toContain('2027-01-31');
});
