import type { Option } from '@app/components/ChipGroup';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectSortedStores } from '@app/redux/selectors/stores';

export function useStoreOptions(): Option<string | undefined>[] {
  const { locale } = useLocale();
  const stores = useAppSelector(state => selectSortedStores(state, locale));
  return stores.map(store => ({ value: store.id, label: store.name }));
}
