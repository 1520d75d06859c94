import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightCard } from '@app/components/HighlightCard';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';

import { BackupSources } from '../components/BackupSources';
import { useRestoreUserData } from '../hooks/useRestoreUserData';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const restoreUserData = useRestoreUserData();

  return (
    <Screen title={t('restore.title')}>
      <ScrollContent>
        <HighlightCard
          illustration="fileBox"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        />
        <BackupSources
          confirmationMessage={t('restore.confirmMessage')}
          onRestore={restoreUserData}
        />
      </ScrollContent>
    </Screen>
  );
}
