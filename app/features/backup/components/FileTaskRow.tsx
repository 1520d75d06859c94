import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@app/components/rows/NavigationRow';

import { useFileTask } from '../hooks/useFileTask';

interface Props extends Omit<ComponentProps<typeof NavigationRow>, 'onPress'> {
  task(): Promise<unknown>;
}

/** A row that reads, writes or shares a file. */
export function FileTaskRow({ task, subtitle, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { isRunning, runFileTask } = useFileTask();

  return (
    <NavigationRow
      {...rowProps}
      subtitle={isRunning ? t('common.working') : subtitle}
      onPress={() => runFileTask(task)}
    />
  );
}
