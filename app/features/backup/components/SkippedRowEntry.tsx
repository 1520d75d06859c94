import type { ReactNode } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getNumberErrorMessage } from '@app/components/forms/useFieldSchemas';
import { Row } from '@app/components/rows/Row';
import type { SkippedRow } from '@app/data/csv/importPlan';
import { joinDetails } from '@app/i18n/joinDetails';

function getReasonMessage(t: TFunction, reason: SkippedRow['reason']): string {
  switch (reason.code) {
    case 'malformedQuotes':
    case 'tooManyCells':
    case 'missingValue':
    case 'invalidDate':
    case 'futureDate':
    case 'oldDate':
    case 'unknownUnit':
      return t(`csv.reasons.${reason.code}`, reason);
    case 'zeroQuantity':
      return t('validation.zero');
    case 'invalidBarcode':
      return t('validation.invalidBarcode');
    case 'textTooLong':
      return t('validation.tooLong', reason);
    default:
      return getNumberErrorMessage(t, reason);
  }
}

export function SkippedRowEntry({
  row: { line, column, value, reason },
}: {
  row: SkippedRow;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Row
      role="group"
      title={joinDetails(
        t('csv.line', { line }),
        column && t(`csv.columns.${column}`),
        value && t('common.quoted', { text: value }),
      )}
      subtitle={getReasonMessage(t, reason)}
    />
  );
}
