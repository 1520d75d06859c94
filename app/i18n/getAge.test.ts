import { getAge } from './getAge';

it.each([
  ['2027-03-15', { unit: 'today', count: 0 }],
  ['2027-03-14', { unit: 'yesterday', count: 1 }],
  ['2027-01-14', { unit: 'days', count: 60 }],
  ['2026-03-15', { unit: 'months', count: 12 }],
])('gives %s the age %j on 2027-03-15', (date, expected) => {
  expect(getAge(date, '2027-03-15')).toEqual(expected);
});
