import type { Settings, UserData } from '@app/data/entities';

import type { RootState } from '../rootReducer';

export function selectUserData(state: RootState): UserData {
  return state.persisted.userData;
}

function createTableSelector<Name extends keyof UserData>(tableName: Name) {
  return (state: RootState): UserData[Name] => selectUserData(state)[tableName];
}

export const selectListTable = createTableSelector('lists');
export const selectListItemTable = createTableSelector('listItems');
export const selectProductTable = createTableSelector('products');
export const selectInventoryTable = createTableSelector('inventory');
export const selectStoreTable = createTableSelector('stores');
export const selectPriceRecordTable = createTableSelector('priceRecords');
export const selectPurchaseTable = createTableSelector('purchases');

export function selectSettings(state: RootState): Settings {
  return selectUserData(state).settings;
}

export function selectCurrency(state: RootState): string {
  return selectSettings(state).currency;
}
