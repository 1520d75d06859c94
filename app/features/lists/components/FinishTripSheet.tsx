import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { MenuSheet } from '@app/components/sheets/MenuSheet';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

export function FinishTripSheet({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runOperation = useRunOperation();

  function finishTrip(options: { shouldKeepItems: boolean }) {
    if (
      runOperation(
        operations.finishTrip({ listId, ...options }),
        t('trip.finished'),
      )
    )
      haptics.triggerSuccess();
  }

  return (
    <MenuSheet
      title={t('trip.finish')}
      subtitle={t('trip.finishDescription')}
      actions={[
        {
          icon: 'broom',
          label: t('trip.clear'),
          description: t('trip.clearDescription'),
          onPress: () => finishTrip({ shouldKeepItems: false }),
        },
        {
          icon: 'repeat',
          label: t('trip.keep'),
          description: t('trip.keepDescription'),
          onPress: () => finishTrip({ shouldKeepItems: true }),
        },
      ]}
    />
  );
}
