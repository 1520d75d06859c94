import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@app/components/Inline';
import { ProductTile } from '@app/components/PictureTile';
import { Caption } from '@app/components/Text';
import type { ListRow } from '@app/data/listTotals';
import { useLocale } from '@app/i18n/LocaleProvider';

const MAX_PICTURE_COUNT = 6;

export function ProductNames({
  rows,
}: {
  rows: readonly ListRow[];
}): ReactNode {
  const { formatNames } = useLocale();

  return (
    <View style={styles.products}>
      <Inline>
        {rows.slice(0, MAX_PICTURE_COUNT).map(({ item, product }) => (
          <ProductTile key={item.id} product={product} size={32} />
        ))}
      </Inline>
      <Caption>{formatNames(rows.map(row => row.product.name))}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  products: { gap: 6, paddingTop: 6 },
});
