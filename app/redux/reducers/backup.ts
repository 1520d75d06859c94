import type { UserData } from '@app/data/entities';

import { freezeTables } from '../freezeTables';
import { defineOperation } from './defineOperation';

const replaceUserData = defineOperation(
  (userData: UserData) => freezeTables(userData),
  (_previousUserData, userData) => userData,
);

export const backupOperations = { replaceUserData };
