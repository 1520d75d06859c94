import type { Option } from '@app/components/ChipGroup';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors/inventory';

export function useLocationOptions(): Option<string>[] {
  const { formatLocation } = useLocale();
  return useAppSelector(selectLocations).map(value => ({
    value,
    label: formatLocation(value),
  }));
}
