import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightCard } from '@app/components/HighlightCard';
import { Stack } from '@app/components/Inline';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { useAppSelector } from '@app/redux/hooks';
import { selectListItems } from '@app/redux/selectors/lists';

import { FinishTripSheet } from './FinishTripSheet';

export function TripCompleteCard({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const count = useAppSelector(
    state =>
      selectListItems(state, listId).filter(item => item.transferred).length,
  );

  return (
    <Stack>
      <HighlightCard
        illustration="partyPopper"
        title={t('trip.completeTitle')}
        message={
          count > 0
            ? t('trip.transferredCount', { count })
            : t('trip.completeMessage')
        }
        action={{
          label: t('trip.finish'),
          onPress: () => openSheet(<FinishTripSheet listId={listId} />),
        }}
      />
    </Stack>
  );
}
