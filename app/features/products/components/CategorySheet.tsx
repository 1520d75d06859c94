import type { ReactNode } from 'react';
import union from 'lodash-es/union';
import { useTranslation } from 'react-i18next';

import { ProductTile } from '@app/components/PictureTile';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import { NameSheet } from '@app/components/sheets/NameSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { BUILT_IN_CATEGORIES } from '@app/data/categories';
import { LENGTH_LIMITS } from '@app/data/limits';
import { getNameKey } from '@app/data/text';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectCustomCategories } from '@app/redux/selectors/products';

interface Props {
  category: string | undefined;
  onSelect(category: string | undefined): void;
}

export function CategorySheet({ category, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { locale, formatCategory } = useLocale();
  const openSheet = useOpenSheet();
  const customCategories = useAppSelector(state =>
    selectCustomCategories(state, locale),
  );
  const options = union(BUILT_IN_CATEGORIES, customCategories, [
    category,
    undefined,
  ]).map(value => ({
    value,
    label: formatCategory(value),
    picture: <ProductTile product={{ category: value }} size={32} />,
  }));

  function handleNameSave(name: string) {
    const existingOption = options.find(
      ({ label }) => getNameKey(label) === getNameKey(name),
    );
    onSelect(existingOption ? existingOption.value : name);
  }

  function handleCreatePress() {
    openSheet(
      <NameSheet
        title={t('productForm.newCategory')}
        maxLength={LENGTH_LIMITS.category}
        onSave={handleNameSave}
      />,
    );
  }

  return (
    <ChoiceSheet
      title={t('productForm.category')}
      options={options}
      value={category}
      createAction={{
        label: t('productForm.newCategory'),
        onPress: handleCreatePress,
      }}
      onSelect={onSelect}
    />
  );
}
