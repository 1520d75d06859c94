import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { useAppSelector } from '@app/redux/hooks';
import { selectProduct } from '@app/redux/selectors/products';
import type { ScreenProps } from '@app/routes';

import { MergeSheet } from '../components/MergeSheet';
import { ProductPickerScreen } from '../components/ProductPickerScreen';

export function MergeProductScreen({
  route,
}: ScreenProps<'MergeProduct'>): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const source = useAppSelector(state =>
    selectProduct(state, route.params.productId),
  );
  if (!source) return <DeletedEntityScreen />;

  return (
    <ProductPickerScreen
      title={t('merge.screenTitle')}
      prompt={t('merge.prompt', { source: source.name })}
      excludedProductId={source.id}
      onSelect={target =>
        openSheet(<MergeSheet source={source} target={target} />)
      }
    />
  );
}
