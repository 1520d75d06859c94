import { createSlice } from '@reduxjs/toolkit';

import { createEmptyUserData } from '@app/data/userData';

import { backupOperations } from './reducers/backup';
import { inventoryOperations } from './reducers/inventory';
import { listItemOperations } from './reducers/listItems';
import { listOperations } from './reducers/lists';
import { locationOperations } from './reducers/locations';
import { priceOperations } from './reducers/prices';
import { productMergeOperations } from './reducers/productMerge';
import { productOperations } from './reducers/products';
import { settingsOperations } from './reducers/settings';
import { storeOperations } from './reducers/stores';
import { tripOperations } from './reducers/trips';

export const { actions: operations, reducer: userDataReducer } = createSlice({
  name: 'userData',
  // Always replaced by the loaded state.
  initialState: createEmptyUserData('USD'),
  reducers: {
    ...backupOperations,
    ...inventoryOperations,
    ...listItemOperations,
    ...listOperations,
    ...locationOperations,
    ...priceOperations,
    ...productMergeOperations,
    ...productOperations,
    ...settingsOperations,
    ...storeOperations,
    ...tripOperations,
  },
});
