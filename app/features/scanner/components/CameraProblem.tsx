import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Box } from '@app/components/Box';
import type { Action } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { useServices } from '@app/services/ServicesContext';

export type CameraProblemName =
  'notRequested' | 'denied' | 'noDevice' | 'error';

interface Props {
  problem: CameraProblemName;
  onRetry(): void;
}

export function CameraProblem({ problem, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const actions: Partial<Record<CameraProblemName, Action>> = {
    denied: {
      label: t('scanner.openSettings'),
      onPress: () => camera.openSettings(),
    },
    error: { label: t('common.retry'), onPress: onRetry },
  };

  return (
    <Box background="background" style={styles.cover}>
      <ScrollContent>
        <EmptyState
          illustration="camera"
          title={t(`scanner.problems.${problem}.title`)}
          message={t(`scanner.problems.${problem}.message`)}
          action={actions[problem]}
        />
      </ScrollContent>
    </Box>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
});
