import { type Language, LANGUAGES } from '@app/data/languages';

import samples from './accuracySamples.json';
import { classifyProduct } from './classifyProduct';

/** Values of `namesByCategory` are semicolon-separated, as names contain commas. */
function measureAccuracy(
  namesByCategory: Record<string, string>,
  language: Language,
): number {
  const outcomes = Object.entries(namesByCategory).flatMap(
    ([category, names]) =>
      names
        .split('; ')
        .map(name => classifyProduct(name, language)?.category === category),
  );
  return outcomes.filter(isCorrect => isCorrect).length / outcomes.length;
}

describe('classifyProduct accuracy', () => {
  it.each(LANGUAGES)('is at least 0.95 on everyday names in %s', language => {
    const accuracy = measureAccuracy(samples.everydayNames[language], language);

    expect(accuracy).toBeGreaterThanOrEqual(0.95);
  });

  it('is at least 0.75 on English supermarket product names', () => {
    const accuracy = measureAccuracy(samples.englishProductNames, 'en');

    expect(accuracy).toBeGreaterThanOrEqual(0.75);
  });
});
