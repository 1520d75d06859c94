import fc from 'fast-check';
import { ZodError } from 'zod';

import { parseLookupResponse } from './openFoodFacts';

function parseProduct(product: Record<string, unknown>) {
  return parseLookupResponse({ status: 1, product }, ['en']);
}

describe('response body', () => {
  it('gives the name, brand and category of a found product', () => {
    const product = {
      product_name: 'Penne',
      brands: 'Molino',
      categories: 'Pastas',
    };

    expect(parseProduct(product)).toEqual({
      found: true,
      name: 'Penne',
      brand: 'Molino',
      category: 'pantry',
    });
  });

  it('gives not found for status 0', () => {
    expect(parseLookupResponse({ status: 0 }, ['en'])).toEqual({
      found: false,
    });
  });

  it.each([undefined, null, '', '  ', 42])(
    'omits fields whose value is %j',
    value => {
      const product = { product_name: value, brands: value, categories: value };

      expect(parseProduct(product)).toEqual({ found: true });
    },
  );

  it('accepts a product without fields', () => {
    expect(parseProduct({})).toEqual({ found: true });
  });

  it.each(['<html></html>', '', null, {}, { status: 1 }, { status: 404 }])(
    'is rejected if it is %j',
    body => {
      expect(() => parseLookupResponse(body, ['en'])).toThrow(ZodError);
    },
  );

  it('gives fields within the length limits for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ size: 'large' }),
      fc.string({ unit: 'binary', size: 'medium' }),
    );

    fc.assert(
      fc.property(textArbitrary, text => {
        const {
          name = '',
          brand = '',
          category = '',
        } = parseProduct({
          product_name: text,
          brands: text,
          categories: text,
        });

        expect(name.length).toBeLessThanOrEqual(80);
        expect(brand.length).toBeLessThanOrEqual(80);
        expect(category.length).toBeLessThanOrEqual(40);
      }),
      { seed: 20270109 },
    );
  });
});

describe('name', () => {
  it('has no extra whitespace', () => {
    expect(parseProduct({ product_name: ' Oat \n drink ' }).name).toBe(
      'Oat drink',
    );
  });

  it.each([
    ['Salt &amp; vinegar', 'Salt & vinegar'],
    ['&quot;Classic&quot; mix', '"Classic" mix'],
    ['Huile d&#39;olive', "Huile d'olive"],
    ['Huile d&#039;olive', "Huile d'olive"],
    ['Huile d&apos;olive', "Huile d'olive"],
  ])('unescapes %s', (name, expected) => {
    expect(parseProduct({ product_name: name }).name).toBe(expected);
  });

  it.each([
    ['is kept at 80 characters', `${'a'.repeat(78)} b`, `${'a'.repeat(78)} b`],
    [
      'is cut after a whole word',
      `${'a'.repeat(75)}, chocolate`,
      'a'.repeat(75),
    ],
    [
      'is cut at 80 characters in unspaced text',
      `明治 ${'乳'.repeat(90)}`,
      `明治 ${'乳'.repeat(77)}`,
    ],
    [
      'is not cut inside a surrogate pair',
      `${'a'.repeat(79)}🥛`,
      'a'.repeat(79),
    ],
  ])('%s', (_title, name, expected) => {
    expect(parseProduct({ product_name: name }).name).toBe(expected);
  });
});

describe('brand', () => {
  it.each(['Molino,Molino Group', ' Molino ,  Molino Group', ', Molino'])(
    'is the first entry of %j',
    brands => {
      expect(parseProduct({ brands }).brand).toBe('Molino');
    },
  );
});

describe('category', () => {
  it.each([
    ['Snacks, Cheeses', 'dairy'],
    ['Dairies,Cheeses,Regional specialties', 'dairy'],
    ['Italok, en:orange-juices', 'beverages'],
  ])(
    'is built in for the most specific known entry of %j',
    (categories, expected) => {
      expect(parseProduct({ categories }).category).toBe(expected);
    },
  );

  it('follows the majority of the entries over the last one', () => {
    const categories = 'Drinks, Sodas, Colas, Sugar';

    expect(parseProduct({ categories }).category).toBe('beverages');
  });

  it('is not classified by the root of a long list', () => {
    const categories =
      'Plant-based foods and beverages, Plant-based foods, Regional specialties';

    expect(parseProduct({ categories }).category).toBe('Regional specialties');
  });

  it.each([
    ['Élelmiszerek, Különlegességek', 'Különlegességek'],
    ['Különlegességek, en:regional-specialties', 'Különlegességek'],
    ['en:regional-specialties', 'Regional specialties'],
    ['Ready-made specialties,', 'Ready-made specialties'],
  ])(
    'is the last readable entry of the unknown list %j',
    (categories, expected) => {
      expect(parseProduct({ categories }).category).toBe(expected);
    },
  );
});
