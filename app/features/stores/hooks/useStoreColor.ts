import { useAppSelector } from '@app/redux/hooks';
import { selectStoreTable } from '@app/redux/selectors/tables';
import { useAppTheme } from '@app/theme/ThemeContext';

/** A store's color follows the order of creation, so it never changes. */
export function useStoreColor(): (storeId: string | undefined) => string {
  const { colors, storeColors } = useAppTheme();
  const storeIds = Object.keys(useAppSelector(selectStoreTable));

  return storeId =>
    storeColors[storeIds.indexOf(storeId ?? '') % storeColors.length] ??
    colors.outline;
}
