import { parseDateReadings, resolveDateOrder, selectDate } from './csvDates';

function resolveCells(cells, preferredOrder) {
  const readings = new Map(cells.map(cell => [cell, parseDateReadings(cell)]));
  return resolveDateOrder(readings, preferredOrder);
}

it.each([
  '2026-04-03',
  '2026/4/3',
  '2026.04.03.',
  '20260403',
  '2026-04-03T23:30:00.000Z',
  '2026-04-03 00:30:00+05:30',
  '２０２６年４月３日',
  '26年4月3日',
  '3 April 2026',
  '03-Apr-26',
  'Friday, April 3rd, 2026 5:30 PM',
  'mar., 3 de abril de 2026',
  '3 avr. 2026',
  '3 kwietnia 2026',
  '3 квітня 2026 р.',
  '46115',
])('reads %j as 3 April in every order', cell => {
  expect(parseDateReadings(cell)).toEqual({
    dayFirst: '2026-04-03',
    monthFirst: '2026-04-03',
    yearFirst: '2026-04-03',
  });
});

it.each([
  'today',
  '2026-02-30',
  '13/13/2026',
  '3/4',
  'April 2026',
  '3 jui 2026',
  '0026-04-03',
])('rejects %j', cell => {
  expect(selectDate(parseDateReadings(cell), 'dayFirst')).toBeUndefined();
});

it('reads a date with one valid reading whatever the order is', () => {
  expect(selectDate(parseDateReadings('04/25/2026'), 'dayFirst')).toBe(
    '2026-04-25',
  );
});

it.each([
  [['03/04/2026', '25/04/2026'], 'dayFirst'],
  [['03/04/2026', '04/25/2026'], 'monthFirst'],
  [['3/4/26', '4/25/26', 'Total'], 'monthFirst'],
  [['04/04/2026'], 'dayFirst'],
])('resolves %j to %s without a question', (cells, dateOrder) => {
  expect(resolveCells(cells)).toEqual({ dateOrder });
});

it('reports the readings of an ambiguous file', () => {
  expect(resolveCells(['04/04/2026', '03/04/2026']).dateAmbiguity).toEqual({
    value: '03/04/2026',
    options: [
      { dateOrder: 'dayFirst', date: '2026-04-03' },
      { dateOrder: 'monthFirst', date: '2026-03-04' },
    ],
  });
});

it('reports a file that mixes both orders as ambiguous', () => {
  const { dateAmbiguity } = resolveCells([
    '25/04/2026',
    '04/25/2026',
    '03/04/2026',
  ]);

  expect(dateAmbiguity.value).toBe('03/04/2026');
});

it('does not switch to year first because of one impossible date', () => {
  expect(resolveCells(['15/01/26', '31/02/26']).dateAmbiguity.options).toEqual([
    { dateOrder: 'dayFirst', date: '2026-01-15' },
    { dateOrder: 'yearFirst', date: '2015-01-26' },
  ]);
});

it('ignores a preferred order that the file contradicts', () => {
  expect(resolveCells(['25/04/2026'], 'monthFirst').dateOrder).toBe('dayFirst');
});
