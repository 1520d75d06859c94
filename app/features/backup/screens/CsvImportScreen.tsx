import { type ReactNode, useState } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { HighlightCard } from '@app/components/HighlightCard';
import { useCloseScreen } from '@app/components/hooks/useAppNavigation';
import { ProgressBar } from '@app/components/ProgressBar';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { Section } from '@app/components/rows/Section';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import type { DateOrder } from '@app/data/csv/csvDates';
import type { ImportError } from '@app/data/csv/planImport';
import { useLocale } from '@app/i18n/LocaleProvider';
import type { ScreenProps } from '@app/routes';

import { ImportPreview } from '../components/ImportPreview';
import { useImportPlan } from '../hooks/useImportPlan';

function getErrorMessage(t: TFunction, error: ImportError): string {
  if (error.code === 'limitExceeded')
    return t(`limits.${error.limitName}`, { limit: error.limit });
  if (error.code !== 'missingColumns')
    return t(`csv.errors.${error.code}`, error);

  const columns = error.columns
    .map(column => t(`csv.columns.${column}`))
    .join(', ');
  return t('csv.errors.missingColumns', { columns });
}

function ImportStep({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('csv.importPrices')}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function CsvImportScreen({
  route,
}: ScreenProps<'CsvImport'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useLocale();
  const closeScreen = useCloseScreen();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const step = useImportPlan(route.params.text, dateOrder);

  if (!step.done) {
    return (
      <ImportStep>
        <HighlightCard
          illustration="fileBox"
          title={t('csv.reading')}
          message={formatPercent(step.value * 100)}
        />
        <ProgressBar fraction={step.value} />
      </ImportStep>
    );
  }

  const { plan, error } = step.value;
  if (error) {
    return (
      <ImportStep>
        <EmptyState
          illustration="fileBox"
          title={t('csv.errorTitle')}
          message={getErrorMessage(t, error)}
          action={{ label: t('csv.chooseAnother'), onPress: closeScreen }}
        />
      </ImportStep>
    );
  }
  if (dateOrder || !plan.dateAmbiguity) return <ImportPreview plan={plan} />;

  return (
    <ImportStep>
      <HighlightCard
        illustration="magnifier"
        title={t('csv.dateQuestion', { value: plan.dateAmbiguity.value })}
        message={t('csv.dateExplanation')}
      />
      <Section hasPictures>
        {plan.dateAmbiguity.options.map(option => (
          <NavigationRow
            key={option.dateOrder}
            icon="calendar-outline"
            title={formatDate(option.date, 'full')}
            onPress={() => setDateOrder(option.dateOrder)}
          />
        ))}
      </Section>
    </ImportStep>
  );
}
