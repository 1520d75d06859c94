import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@app/components/IconButton';
import { Row } from '@app/components/rows/Row';
import { PriceText } from '@app/components/Text';
import type { PriceRecord } from '@app/data/entities';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectStore } from '@app/redux/selectors/stores';

interface Props {
  record: PriceRecord;
  onDelete(): void;
}

export function PriceRecordRow({ record, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice, formatStore } = useLocale();
  const store = useAppSelector(state => selectStore(state, record.storeId));
  const price = formatPrice(record);
  const date = formatDate(record.date, 'medium');

  return (
    <Row
      title={formatStore(store)}
      subtitle={date}
      value={<PriceText weight="medium">{price}</PriceText>}
      control={
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('prices.deleteRecord', { price, date })}
          onPress={onDelete}
        />
      }
    />
  );
}
