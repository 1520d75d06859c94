import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@app/components/Inline';
import { Text } from '@app/components/Text';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectStore } from '@app/redux/selectors/stores';

import { useStoreColor } from '../hooks/useStoreColor';
import { ColorDot } from './StoreMarks';

interface Props {
  storeId: string | undefined;
  /** Badges after the name. */
  children?: ReactNode;
}

/** A row title with the store's color and name. */
export function StoreName({ storeId, children }: Props): ReactNode {
  const { formatStore } = useLocale();
  const getStoreColor = useStoreColor();
  const store = useAppSelector(state => selectStore(state, storeId));

  return (
    <Inline>
      <View style={styles.label}>
        <ColorDot color={getStoreColor(storeId)} />
        <Text weight="medium" style={styles.name}>
          {formatStore(store)}
        </Text>
      </View>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 8 },
  name: { flexShrink: 1 },
});
