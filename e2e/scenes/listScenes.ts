import {
  fillField,
  pressButton,
  pressElement,
  type Scenes,
  type Step,
} from './steps';

const openWeeklyList = pressButton(/^Weekly/);
const openLongList = pressButton(/^Everything/);
const openAddItem = pressButton('addItem.button');
const openComparison: Step = app =>
  app.page.getByTestId('comparison-chip').click();
const completeTrip = [
  pressButton(/^Drugstore/),
  pressElement('checkbox', /^Soap/),
];
const openPaste = [openWeeklyList, openAddItem, pressButton('paste.title')];

export const LIST_SCENES: Scenes = {
  lists: ['data=demo'],
  'lists-empty': ['data=empty'],
  'lists-minimal': ['data=minimal'],
  'lists-extreme': ['data=extreme'],
  'lists-reorder': ['data=demo', pressButton('lists.reorder')],
  'list-form-error': [
    'data=demo',
    pressButton('lists.new'),
    pressButton('lists.create'),
  ],
  'list-menu': [
    'data=demo',
    pressButton('lists.options', { name: 'Weekly shop' }),
  ],
  'list-delete': [
    'data=demo',
    pressButton('lists.options', { name: 'Weekly shop' }),
    pressButton('lists.delete'),
  ],
  'list-detail': ['data=demo', openWeeklyList],
  'list-detail-extreme': ['data=extreme', openLongList],
  'list-detail-empty': [
    'data=empty',
    pressButton('lists.create'),
    fillField('common.name', 'Weekly'),
    pressButton('lists.create'),
    openWeeklyList,
  ],
  'list-store': ['data=demo', openWeeklyList, pressButton(/^Greenway/)],
  'list-item': ['data=demo', openWeeklyList, pressButton(/^Bananas/)],
  'list-unpriced': [
    'data=demo',
    openWeeklyList,
    pressButton('summary.unpricedCount', { count: 1 }),
  ],
  'trip-complete': ['data=demo', ...completeTrip],
  'trip-price': [
    'data=demo',
    ...completeTrip,
    pressButton('prices.addFor', { name: 'Soap' }),
  ],
  'trip-price-prompt': [
    'data=demo',
    pressButton('settings.title'),
    app =>
      app.pressElement('switch', new RegExp(app.t('settings.askPriceOnCheck'))),
    pressButton('common.back'),
    openWeeklyList,
    pressElement('checkbox', /^Milk/),
  ],
  'trip-store-change': [
    'data=demo',
    openWeeklyList,
    pressButton(/^Greenway/),
    pressElement('radio', /^Valu/),
  ],
  'trip-finish': [
    'data=demo',
    pressButton(/^Drugstore/),
    pressButton('trip.finish'),
  ],
  'trip-unit-mismatch': [
    'data=minimal',
    openWeeklyList,
    pressButton(/^Milk/),
    pressElement('radio', 'units.name.pack'),
    pressButton('common.save'),
    pressElement('checkbox', /^Milk/),
    app => app.fillField(/./, '6'),
  ],
  'add-item': [
    'data=demo',
    openWeeklyList,
    openAddItem,
    pressButton('common.addNamed', { name: 'Tomatoes' }),
  ],
  'add-item-search': [
    'data=demo',
    openWeeklyList,
    openAddItem,
    fillField('addItem.searchLabel', '2 kg pot'),
  ],
  'add-item-extreme': [
    'data=extreme',
    openLongList,
    openAddItem,
    pressButton(/Organic/),
  ],
  'paste-empty': ['data=demo', ...openPaste],
  'paste-preview': [
    'data=demo',
    ...openPaste,
    fillField(
      'paste.label',
      '- 2 kg potatoes\n- Milk x2\n[x] Bread\n2000000 g rice',
    ),
  ],
  compare: ['data=demo', openWeeklyList, openComparison],
  'compare-minimal': ['data=minimal', openWeeklyList, openComparison],
  'compare-extreme': ['data=extreme', openLongList, openComparison],
  'compare-empty': [
    'data=empty',
    pressButton('lists.create'),
    fillField('common.name', 'Weekly'),
    pressButton('lists.create'),
    openWeeklyList,
    openAddItem,
    fillField('addItem.searchLabel', 'Xyz'),
    pressButton('products.addAsNew', { name: 'Xyz' }),
    pressButton('common.done'),
    openComparison,
  ],
};
