import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { useCloseScreen } from '../hooks/useAppNavigation';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Replaces a screen whose list, product or store no longer exists. */
export function DeletedEntityScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration="magnifier"
          title={t('errors.deletedTitle')}
          message={t('errors.deletedMessage')}
          action={{ label: t('common.close'), onPress: closeScreen }}
        />
      </ScrollContent>
    </Screen>
  );
}
