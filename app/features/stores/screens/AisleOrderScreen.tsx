import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { Stack } from '@app/components/Inline';
import { ReorderableList } from '@app/components/rows/ReorderableList';
import { Section } from '@app/components/rows/Section';
import { SwitchRow } from '@app/components/rows/SwitchRow';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { Screen } from '@app/components/screens/Screen';
import { completeCategoryOrder } from '@app/data/aisleOrder';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectCustomCategories } from '@app/redux/selectors/products';
import { selectStore } from '@app/redux/selectors/stores';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';
import { getProductPicture } from '@app/theme/pictures';

export function AisleOrderScreen({
  route,
}: ScreenProps<'AisleOrder'>): ReactNode {
  const { storeId } = route.params;
  const { t } = useTranslation();
  const { locale, formatCategory } = useLocale();
  const runOperation = useRunOperation();
  const store = useAppSelector(state => selectStore(state, storeId));
  const customCategories = useAppSelector(state =>
    selectCustomCategories(state, locale),
  );
  if (!store || store.deleted) return <DeletedEntityScreen />;

  const items = completeCategoryOrder(
    store.categoryOrder,
    customCategories,
  ).map(category => ({
    id: category,
    name: formatCategory(category),
    picture: getProductPicture({ category }),
  }));
  const header = (
    <Stack>
      <Section footnote={t('aisles.footnote', { store: store.name })}>
        <SwitchRow
          title={t('aisles.learn')}
          subtitle={t('aisles.learnDescription')}
          isOn={!store.isCategoryOrderManual}
          onChange={isEnabled =>
            runOperation(
              operations.setCategoryOrderLearning({ storeId, isEnabled }),
            )
          }
        />
      </Section>
    </Stack>
  );

  return (
    <Screen title={t('aisles.title')}>
      <ReorderableList
        items={items}
        header={header}
        onReorder={categoryOrder =>
          runOperation(operations.setCategoryOrder({ storeId, categoryOrder }))
        }
      />
    </Screen>
  );
}
