import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@app/components/Icon';
import { Inline } from '@app/components/Inline';
import { Row } from '@app/components/rows/Row';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';

import { FinishTripSheet } from './FinishTripSheet';

interface Props {
  listId: string;
  itemCount: number;
  isExpanded: boolean;
  hasFinishButton: boolean;
  onToggle(): void;
}

export function CartHeaderRow({
  listId,
  itemCount,
  isExpanded,
  hasFinishButton,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <Row
      aria-expanded={isExpanded}
      title={
        <Inline>
          <Icon name="cart-check" />
          <Text weight="medium">{t('trip.inCart')}</Text>
          <Text color="textSecondary">
            {t('common.itemCount', { count: itemCount })}
          </Text>
        </Inline>
      }
      accessory={
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
        />
      }
      wideControl={
        hasFinishButton && (
          <View style={styles.finishButton}>
            <TextButton
              label={t('trip.finish')}
              onPress={() => openSheet(<FinishTripSheet listId={listId} />)}
            />
          </View>
        )
      }
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  finishButton: { flexShrink: 1, paddingHorizontal: 12 },
});
