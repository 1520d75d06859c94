import type { Language } from '@app/data/languages';

import { classifyProduct } from './classifyProduct';

function getCategory(name: string, language: Language): string | undefined {
  return classifyProduct(name, language)?.category;
}

describe('classifyProduct', () => {
  it('returns the category, picture and unit of the matching entry', () => {
    expect(classifyProduct('ripe bananas', 'en')).toEqual({
      category: 'produce',
      imageId: 'banana',
      defaultUnit: 'kg',
    });
  });

  it.each([
    ['organic whole milk', 'en', 'dairy'],
    ['shampoo', 'en', 'personalCare'],
    ['eggplant', 'en', 'produce'],
  ] as const)('matches whole words: "%s" in %s', (name, language, category) => {
    expect(getCategory(name, language)).toBe(category);
  });

  it.each([
    ['hammock', 'en'],
    ['Ausweis', 'de'],
    ['Preis', 'de'],
    ['alkoholfreies', 'de'],
    ['bewijs', 'nl'],
    ['рисунок', 'uk'],
    ['パンツ', 'ja'],
    ['ジーパン', 'ja'],
  ] as const)('does not match inside a word: "%s" in %s', (name, language) => {
    expect(classifyProduct(name, language)).toBeUndefined();
  });

  it.each([
    ['milk chocolate', 'en', 'snacks'],
    ['chocolate milk', 'en', 'dairy'],
    ['crunchy peanut butter', 'en', 'pantry'],
    ['pasta de dientes', 'es', 'personalCare'],
  ] as const)(
    'prefers the longest catalog name: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['banana bread', 'en', 'bakery'],
    ['soup crackers', 'en', 'snacks'],
    ['yaourt à la fraise', 'fr', 'dairy'],
    ['gelato al caffè', 'it', 'frozen'],
  ] as const)(
    'takes the head noun of a phrase: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['crisps sea salt', 'en', 'snacks'],
    ['shower gel milk & honey', 'en', 'personalCare'],
    ['Joghurt Erdbeere', 'de', 'dairy'],
  ] as const)(
    'ignores a flavor after the product: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['tuna in olive oil', 'en', 'pantry'],
    ['Quark mit Marmelade', 'de', 'dairy'],
  ] as const)(
    'ignores the words after a preposition: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['chicken wire', 'en'],
    ['coffee table', 'en'],
    ['machine à café', 'fr'],
    ['Kaffeemaschine', 'de'],
  ] as const)(
    'does not classify an unknown product by its qualifier: "%s" in %s',
    (name, language) => {
      expect(classifyProduct(name, language)).toBeUndefined();
    },
  );

  it.each([
    ['apples gala', 'en', 'produce'],
    ['Äpfel Elstar', 'de', 'produce'],
  ] as const)(
    'ignores a variety after the product: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['Toilet Paper 12 Mega Rolls', 'en', 'household'],
    ['2 kg de pommes', 'fr', 'produce'],
    ['paczka makaronu', 'pl', 'pantry'],
    ['2 пакети молока', 'uk', 'dairy'],
    ['にんじん3本', 'ja', 'produce'],
  ] as const)(
    'skips amounts and containers: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['Vollkornbrot', 'de', 'bakery'],
    ['Kürbiskernbrot', 'de', 'bakery'],
    ['Erdbeereis', 'de', 'frozen'],
    ['Lachsfilet', 'de', 'meat'],
    ['Tiefkühlbrokkoli', 'de', 'frozen'],
    ['kippensoep', 'nl', 'pantry'],
    ['国産若鶏もも肉', 'ja', 'meat'],
    ['いちごジャム', 'ja', 'pantry'],
  ] as const)('splits a compound: "%s" in %s', (name, language, category) => {
    expect(getCategory(name, language)).toBe(category);
  });

  it.each([
    ['2 kg ziemniaków', 'pl', 'produce'],
    ['sera żółtego', 'pl', 'dairy'],
    ['огірків', 'uk', 'produce'],
    ['трохи сметани', 'uk', 'dairy'],
  ] as const)(
    'matches an inflected form: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['pesca', 'it', 'produce'],
    ['pesce', 'it', 'meat'],
    ['sweets', 'en', 'snacks'],
    ['sweet onions', 'en', 'produce'],
  ] as const)(
    'separates words with one stem by spelling: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['tooth paste', 'en', 'personalCare'],
    ['tinfoil', 'en', 'household'],
    ['pasta dientes', 'es', 'personalCare'],
    ['kiszona kapusta', 'pl', 'pantry'],
    ['мясо', 'uk', 'meat'],
  ] as const)(
    'matches a variant of a catalog name: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it.each([
    ['frozen peas', 'en', 'frozen'],
    ['broccoli, frozen', 'en', 'frozen'],
    ['tinned peaches', 'en', 'pantry'],
    ['dried mango', 'en', 'pantry'],
    ['cebolla en polvo', 'es', 'condiments'],
    ['salmon for cats', 'en', 'pets'],
    ['dog shampoo', 'en', 'pets'],
    ['baby lotion', 'en', 'baby'],
    ['beard oil', 'en', 'personalCare'],
    ['laundry soap', 'en', 'household'],
    ['冷凍うどん', 'ja', 'frozen'],
  ] as const)('applies a modifier: "%s" in %s', (name, language, category) => {
    expect(getCategory(name, language)).toBe(category);
  });

  it.each([
    ['baby spinach', 'en', 'produce'],
    ['canned beer', 'en', 'beverages'],
  ] as const)(
    'ignores a modifier outside its categories: "%s" in %s',
    (name, language, category) => {
      expect(getCategory(name, language)).toBe(category);
    },
  );

  it('ignores a modifier inside a catalog name', () => {
    expect(classifyProduct('soft hot dog buns', 'en')).toEqual({
      category: 'bakery',
      imageId: 'hotDog',
      defaultUnit: 'pcs',
    });
  });

  it('keeps the picture of a frozen product and counts it in pcs', () => {
    expect(classifyProduct('frozen salmon', 'en')).toEqual({
      category: 'frozen',
      imageId: 'fish',
      defaultUnit: 'pcs',
    });
  });

  it('classifies an unknown product by its modifier', () => {
    expect(classifyProduct('Hundekörbchen', 'de')).toEqual({
      category: 'pets',
      imageId: 'dog',
      defaultUnit: 'pcs',
    });
  });

  it.each([
    ['', 'en'],
    ['123', 'en'],
    ['constructor', 'en'],
    ['🙂', 'ja'],
  ] as const)(
    'returns undefined without a known word: "%s" in %s',
    (name, language) => {
      expect(classifyProduct(name, language)).toBeUndefined();
    },
  );

  it('reads only the first 200 characters', () => {
    expect(classifyProduct(`${'x'.repeat(200)} milk`, 'en')).toBeUndefined();
  });
});
