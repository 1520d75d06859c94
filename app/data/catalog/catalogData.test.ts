import compact from 'lodash-es/compact';
import difference from 'lodash-es/difference';
import isEqual from 'lodash-es/isEqual';

import { BUILT_IN_CATEGORIES } from '@app/data/categories';
import { LANGUAGES } from '@app/data/languages';
import { PRODUCT_IMAGES } from '@app/theme/productImages';

import { getCatalogNames } from './catalogNames';
import { classifyProduct } from './classifyProduct';
import entriesByCategory from './entries.json';
import entryLists from './entryLists.json';
import { LANGUAGE_DATA, splitList } from './languageData';
import { MODIFIERS } from './modifiers';

const entries = Object.values(entriesByCategory).flatMap(entriesById =>
  Object.entries(entriesById).map(([id, fields]) => ({ id, ...fields })),
);
const entryIds = entries.map(entry => entry.id);

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('entries.json', () => {
  it('has at least 700 entries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(700);
  });

  it('is grouped by the built-in categories', () => {
    expect(Object.keys(entriesByCategory)).toEqual(BUILT_IN_CATEGORIES);
  });

  it('has unique ids', () => {
    expect(findDuplicates(entryIds)).toEqual([]);
  });

  it('has a picture for every imageId', () => {
    const imageIds = entries.map(entry => entry.imageId);

    expect(difference(imageIds, Object.keys(PRODUCT_IMAGES))).toEqual([]);
  });

  it('has pcs, kg or g as every defaultUnit', () => {
    const units = entries.map(entry => entry.defaultUnit);

    expect(difference(units, ['pcs', 'kg', 'g'])).toEqual([]);
  });
});

describe('entryLists.json', () => {
  it('lists only existing entries', () => {
    const { quickPicks, frequent, ingredients } = entryLists;
    const listedIds = [
      ...Object.values(quickPicks),
      frequent,
      ingredients,
    ].flatMap(splitList);

    expect(difference(listedIds, entryIds)).toEqual([]);
  });
});

describe('MODIFIERS', () => {
  it('has a picture for every imageId', () => {
    const imageIds = MODIFIERS.flatMap(modifier => [
      modifier.imageId,
      modifier.fallbackImageId,
    ]);

    expect(difference(compact(imageIds), Object.keys(PRODUCT_IMAGES))).toEqual(
      [],
    );
  });
});

describe.each(LANGUAGES)('names/%s.json', language => {
  const { names } = LANGUAGE_DATA[language];

  it('names every entry', () => {
    const unnamedIds = entryIds.filter(
      id => splitList(names[id] ?? '').length === 0,
    );

    expect(unnamedIds).toEqual([]);
  });

  it('names only existing entries', () => {
    expect(difference(Object.keys(names), entryIds)).toEqual([]);
  });

  it('lists each name once', () => {
    const searchKeys = getCatalogNames(language).map(name => name.searchKey);

    expect(findDuplicates(searchKeys)).toEqual([]);
  });

  it('has only names that classify as their own entry', () => {
    const misclassifiedNames = getCatalogNames(language).filter(
      ({ text, entry }) =>
        !isEqual(classifyProduct(text, language), entry.classification),
    );

    expect(misclassifiedNames.map(name => name.text)).toEqual([]);
  });
});
