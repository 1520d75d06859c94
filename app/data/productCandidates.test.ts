import keyBy from 'lodash-es/keyBy';
import times from 'lodash-es/times';

import { buildProduct } from '@test/factories';

import {
  completeAmount,
  createCandidate,
  createLookupCandidate,
  getQuickPickCandidates,
  searchCandidates,
} from './productCandidates';
import type { ProductCandidate } from './products';

const MARKET = { language: 'en', region: 'GB' } as const;

const buildProductTable = (...names: string[]) =>
  keyBy(
    names.map(name => buildProduct({ name, useCount: 1 })),
    'id',
  );
const getNames = (candidates: ProductCandidate[]) =>
  candidates.map(({ name }) => name);

describe('createCandidate', () => {
  it('classifies a name and keeps its spelling', () => {
    expect(createCandidate('organic whole milk', MARKET)).toEqual({
      name: 'organic whole milk',
      category: 'dairy',
      imageId: 'milk',
      defaultUnit: 'pcs',
    });
  });

  it('capitalizes a catalog name as the catalog does', () => {
    expect(createCandidate('olive OIL', MARKET).name).toBe('Olive oil');
  });

  it('gives an unknown name no category', () => {
    expect(createCandidate('Xyzzy', MARKET)).toEqual({
      name: 'Xyzzy',
      defaultUnit: 'pcs',
    });
  });

  it.each([
    ['kg', 'GB'],
    ['lb', 'US'],
  ])('weighs in %s in region %s', (expected, region) => {
    expect(
      createCandidate('Potatoes', { language: 'en', region }).defaultUnit,
    ).toBe(expected);
  });
});

describe('searchCandidates', () => {
  it('ranks saved products before catalog entries', () => {
    const { results } = searchCandidates(
      buildProductTable('Mild salsa'),
      'mil',
      MARKET,
    );

    expect(getNames(results).slice(0, 2)).toEqual(['Mild salsa', 'Milk']);
  });

  it('lists a saved catalog product once', () => {
    const { results } = searchCandidates(
      buildProductTable('Milk'),
      'mil',
      MARKET,
    );

    expect(results.filter(({ name }) => name === 'Milk')).toMatchObject([
      { id: 'milk' },
    ]);
  });

  it('finds a saved product by another form of its catalog name', () => {
    const { results } = searchCandidates(
      buildProductTable('Strawberries'),
      'strawberry',
      MARKET,
    );

    expect(results.map(({ id }) => id)).toContain('strawberries');
  });

  it('gives catalog entries no id', () => {
    expect(searchCandidates({}, 'milk', MARKET).results[0]).not.toHaveProperty(
      'id',
    );
  });

  it.each([
    ['zesty  MIX', 'Zesty mix', true],
    ['milk', 'Milk', true],
    ['mil', 'mil', false],
  ])('resolves the typed text "%s" to "%s"', (text, name, hasExactMatch) => {
    expect(
      searchCandidates(buildProductTable('Zesty mix'), text, MARKET),
    ).toMatchObject({
      typedCandidate: { name },
      hasExactMatch,
    });
  });

  it('returns at most 12 saved products', () => {
    const products = buildProductTable(...times(20, index => `Xyzzy ${index}`));

    expect(searchCandidates(products, 'xyz', MARKET).results).toHaveLength(12);
  });
});

describe('getQuickPickCandidates', () => {
  it('fills 12 slots on a fresh install', () => {
    expect(getQuickPickCandidates({}, MARKET)).toHaveLength(12);
  });

  it('puts saved products first and does not repeat them', () => {
    const candidates = getQuickPickCandidates(
      buildProductTable('Bread'),
      MARKET,
    );

    expect(getNames(candidates).slice(0, 3)).toEqual(['Bread', 'Milk', 'Eggs']);
  });

  it('offers a common product that is saved but was never on a list', () => {
    const milk = buildProduct({ useCount: 0 });

    expect(getQuickPickCandidates({ milk }, MARKET)[0]).toBe(milk);
  });

  it('adds no catalog entry to 12 used products', () => {
    const names = times(12, index => `Item ${index}`);

    expect(
      getNames(getQuickPickCandidates(buildProductTable(...names), MARKET)),
    ).toEqual(names);
  });
});

describe('completeAmount', () => {
  it.each([
    [{}, 'kg', { quantity: 1, unit: 'kg' }],
    [{}, 'g', { quantity: 100, unit: 'g' }],
    [{ unit: 'pack' }, 'kg', { quantity: 1, unit: 'pack' }],
    [{ quantity: 6 }, 'kg', { quantity: 6, unit: 'pcs' }],
    [{ quantity: 2 }, 'ml', { quantity: 2, unit: 'pcs' }],
    [{ quantity: 2 }, 'l', { quantity: 2, unit: 'l' }],
    [{ quantity: 2 }, 'pack', { quantity: 2, unit: 'pack' }],
    [{ quantity: 2, unit: 'g' }, 'pcs', { quantity: 2, unit: 'g' }],
  ] as const)(
    'completes %j with the usual unit %s to %j',
    (amount, usualUnit, expected) => {
      expect(completeAmount(amount, usualUnit)).toEqual(expected);
    },
  );
});

describe('createLookupCandidate', () => {
  it.each([
    ['Milk', 'frozen', 'frozen'],
    ['Milk', 'Specialties', 'dairy'],
    ['Xyzzy', 'Specialties', 'Specialties'],
  ])(
    'gives "%s" with the looked-up category %s the category %s',
    (name, category, expected) => {
      expect(
        createLookupCandidate({ status: 'found', name, category }, 'en')
          .category,
      ).toBe(expected);
    },
  );

  it('is blank and manual after a failed lookup', () => {
    expect(createLookupCandidate({ status: 'failed' }, 'en')).toEqual({
      name: '',
      defaultUnit: 'pcs',
      source: 'manual',
    });
  });
});
