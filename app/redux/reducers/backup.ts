import {
  applyImportPlan,
  getCountsAfterImport,
  type ImportPlan,
  isPlanStale,
} from '@app/data/csv/importPlan';
import type { UserData } from '@app/data/entities';
import { assertCountWithinLimit } from '@app/data/limits';

import { freezeTables } from '../freezeTables';
import { defineOperation } from './defineOperation';
import { readDraft } from './tables/readDraft';

const replaceUserData = defineOperation(
  (userData: UserData) => freezeTables(userData),
  (_previousUserData, userData) => userData,
);

/** Has no effect if `plan` is empty or stale. */
const importPrices = defineOperation(
  (input: { plan: ImportPlan; isPurchases: boolean }) => input,
  (draft, { plan, isPurchases }) => {
    const userData = readDraft(draft);
    if (plan.priceRecords.length === 0 || isPlanStale(userData, plan)) return;

    for (const [limitName, count] of getCountsAfterImport(userData, plan))
      assertCountWithinLimit(limitName, count);
    return freezeTables(applyImportPlan(userData, plan, isPurchases));
  },
);

export const backupOperations = { replaceUserData, importPrices };
