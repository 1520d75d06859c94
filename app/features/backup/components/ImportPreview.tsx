import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { FigureTiles } from '@app/components/FigureTiles';
import {
  useAppNavigation,
  useCloseScreen,
} from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { Stack } from '@app/components/Inline';
import { GroupedList } from '@app/components/rows/GroupedList';
import { Row } from '@app/components/rows/Row';
import { GroupLabel, Section } from '@app/components/rows/Section';
import { SwitchRow } from '@app/components/rows/SwitchRow';
import { Screen } from '@app/components/screens/Screen';
import { Caption } from '@app/components/Text';
import type { ImportPlan } from '@app/data/csv/importPlan';
import { useLocale } from '@app/i18n/LocaleProvider';
import { operations } from '@app/redux/userDataSlice';

import { SkippedRowEntry } from './SkippedRowEntry';

function NamesRow({
  title,
  entities,
}: {
  title: string;
  entities: readonly { name: string }[];
}) {
  const { formatNames } = useLocale();
  const names = formatNames(entities.map(({ name }) => name));

  return (
    <Row
      title={title}
      subtitle={<Caption numberOfLines={3}>{names}</Caption>}
    />
  );
}

export function ImportPreview({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatNames, formatNumber } = useLocale();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const runOperation = useRunOperation();
  const [isPurchases, setIsPurchases] = useState(true);
  const {
    priceRecords,
    newProducts,
    newStores,
    existingRowCount,
    skippedRows,
    ignoredColumns,
  } = plan;
  const count = priceRecords.length;

  function handleImportPress() {
    if (
      runOperation(
        operations.importPrices({ plan, isPurchases }),
        t('csv.imported', { count }),
      )
    ) {
      navigation.popTo('Tabs', { screen: 'Prices' });
    }
  }

  const summary = (
    <Stack>
      <FigureTiles
        figures={[
          { label: t('csv.newPrices'), value: formatNumber(count) },
          {
            label: t('csv.newProducts'),
            value: formatNumber(newProducts.length),
          },
          { label: t('csv.newStores'), value: formatNumber(newStores.length) },
        ]}
      />
      {existingRowCount > 0 && (
        <Banner
          tone="accent"
          icon="check"
          message={t('csv.existingRows', { count: existingRowCount })}
        />
      )}
      {count > 0 && (
        <Section>
          <SwitchRow
            title={t('csv.arePurchases')}
            subtitle={t('csv.arePurchasesDescription')}
            isOn={isPurchases}
            onChange={setIsPurchases}
          />
          {newProducts.length > 0 && (
            <NamesRow title={t('csv.newProducts')} entities={newProducts} />
          )}
          {newStores.length > 0 && (
            <NamesRow title={t('csv.newStores')} entities={newStores} />
          )}
          {ignoredColumns.length > 0 && (
            <Row
              title={t('csv.ignoredColumns')}
              subtitle={formatNames(ignoredColumns)}
            />
          )}
        </Section>
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('csv.importPrices')}
      footer={
        count > 0 ? (
          <Button
            label={t('csv.confirm', { count })}
            onPress={handleImportPress}
          />
        ) : (
          <Button label={t('csv.chooseAnother')} onPress={closeScreen} />
        )
      }
    >
      <GroupedList
        header={summary}
        groups={[
          {
            key: 'skipped',
            header: (
              <GroupLabel
                title={t('csv.skippedRows', { count: skippedRows.length })}
              />
            ),
            items: skippedRows,
          },
        ]}
        getItemKey={row => String(row.line)}
        renderItem={row => <SkippedRowEntry row={row} />}
      />
    </Screen>
  );
}
