import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Barcode } from './data/barcode';
import type { LookupOutcome } from './data/lookupCache';
import type { TripKey } from './data/trips';

export type TabParams = {
  Lists: undefined;
  Inventory: undefined;
  Prices: undefined;
  Stores: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ListDetail: { listId: string };
  AddItem: { listId: string };
  PasteList: { listId: string };
  CompareStores: { listId: string };
  ReorderLists: undefined;

  AddInventoryItem: undefined;
  Locations: undefined;

  ProductDetail: { productId: string };
  /** `scannedBarcode` is the result of the BarcodeCapture route. */
  ProductForm: { productId?: string; scannedBarcode?: Barcode };
  MergeProduct: { productId: string };

  AisleOrder: { storeId: string };
  Receipt: TripKey;

  Scanner: { listId?: string };
  /** Without `listId`, the destination is the inventory. */
  BatchScanner: { listId?: string };
  ScannedProductForm: { barcode: Barcode; outcome: LookupOutcome };
  LinkBarcode: { barcode: Barcode };
  BarcodeCapture: undefined;

  Settings: undefined;
  Currency: undefined;
  About: undefined;
  Restore: undefined;
  Csv: undefined;
  CsvImport: { text: string };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
