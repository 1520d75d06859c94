import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { TextButton } from '@app/components/TextButton';
import type { LookupOutcome } from '@app/data/lookupCache';

export const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';

/** Credits the source of a prefilled form, or says why the form is empty. */
export function LookupCredit({
  status,
}: Pick<LookupOutcome, 'status'>): ReactNode {
  const { t } = useTranslation();

  if (status === 'skipped') return null;
  if (status === 'found') {
    return (
      <TextButton
        icon="open-in-new"
        label={t('lookup.found')}
        onPress={() => Linking.openURL(OPEN_FOOD_FACTS_URL)}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon="information-outline"
      message={t(`lookup.${status}`)}
    />
  );
}
