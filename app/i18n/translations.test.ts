import { LANGUAGES } from '@app/data/languages';
import { PRODUCT_IMAGES } from '@app/theme/productImages';

import { createI18n } from './createI18n';
import { TRANSLATIONS } from './translations';

function flattenStrings(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(strings) {
  return Object.fromEntries(
    strings.map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

/** The English strings, with each plural expanded to the forms of `language`. */
function getRequiredStrings(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return flattenStrings(TRANSLATIONS.en)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      key.endsWith('_other')
        ? pluralCategories.map(category => [
            key.replace(/other$/, category),
            text,
          ])
        : [[key, text]],
    );
}

it.each(LANGUAGES)(
  'has every key, plural form and placeholder in %s',
  language => {
    const placeholders = getPlaceholdersByKey(
      flattenStrings(TRANSLATIONS[language]),
    );

    expect(placeholders).toEqual(
      getPlaceholdersByKey(getRequiredStrings(language)),
    );
  },
);

it('names every picture', () => {
  expect(Object.keys(TRANSLATIONS.en.pictures.names)).toEqual(
    Object.keys(PRODUCT_IMAGES),
  );
});

it('falls back to English for a missing string', () => {
  const i18n = createI18n('de', 'de-DE');

  i18n.removeResourceBundle('de', 'translation');

  expect(i18n.t('common.cancel')).toBe('Cancel');
});

it.each(['<b>&', '{{name}}', '$t(common.ok)', '$&'])(
  'keeps the name %s as it is',
  name => {
    const { t } = createI18n('en', 'en-US');

    expect(t('common.deleted', { name })).toBe(`${name} deleted`);
  },
);

it('groups a count as the device region does', () => {
  const { t } = createI18n('en', 'en-DE');

  expect(t('common.itemCount', { count: 1200 })).toBe('1.200 items');
});
