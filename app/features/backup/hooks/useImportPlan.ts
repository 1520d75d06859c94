import { useEffect, useState } from 'react';
import { v4 as createId } from 'uuid';

import { useToday } from '@app/components/hooks/useToday';
import type { DateOrder } from '@app/data/csv/csvDates';
import { type ImportResult, planImport } from '@app/data/csv/planImport';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useReduxStore } from '@app/redux/hooks';
import { selectUserData } from '@app/redux/selectors/tables';

type PlanningStep = IteratorResult<number, ImportResult>;

const INITIAL_STEP: PlanningStep = { value: 0 };

/** Plans one chunk per timer. Until it is `done`, `value` is the progress from 0 to 1. */
export function useImportPlan(
  text: string,
  dateOrder: DateOrder | undefined,
): PlanningStep {
  const { language } = useLocale();
  const { getState } = useReduxStore();
  const today = useToday();
  const [latest, setLatest] = useState<{
    dateOrder?: DateOrder;
    step: PlanningStep;
  }>({ step: INITIAL_STEP });

  useEffect(() => {
    const planner = planImport(text, {
      userData: selectUserData(getState()),
      language,
      today,
      createId,
      dateOrder,
    });
    let timer = setTimeout(planNextChunk, 0);

    function planNextChunk() {
      const step = planner.next();
      setLatest({ dateOrder, step });
      if (!step.done) timer = setTimeout(planNextChunk, 0);
    }
    return () => clearTimeout(timer);
  }, [text, dateOrder, language, today, getState]);

  return latest.dateOrder === dateOrder ? latest.step : INITIAL_STEP;
}
