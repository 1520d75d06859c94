import type { ReactNode } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CsvImportScreen } from '@app/features/backup/screens/CsvImportScreen';
import { CsvScreen } from '@app/features/backup/screens/CsvScreen';
import { RestoreScreen } from '@app/features/backup/screens/RestoreScreen';
import { AddInventoryItemScreen } from '@app/features/inventory/screens/AddInventoryItemScreen';
import { LocationsScreen } from '@app/features/inventory/screens/LocationsScreen';
import { AddItemScreen } from '@app/features/lists/screens/AddItemScreen';
import { CompareStoresScreen } from '@app/features/lists/screens/CompareStoresScreen';
import { ListDetailScreen } from '@app/features/lists/screens/ListDetailScreen';
import { PasteListScreen } from '@app/features/lists/screens/PasteListScreen';
import { ReorderListsScreen } from '@app/features/lists/screens/ReorderListsScreen';
import { ReceiptScreen } from '@app/features/prices/screens/ReceiptScreen';
import { MergeProductScreen } from '@app/features/products/screens/MergeProductScreen';
import { ProductDetailScreen } from '@app/features/products/screens/ProductDetailScreen';
import { ProductFormScreen } from '@app/features/products/screens/ProductFormScreen';
import { BarcodeCaptureScreen } from '@app/features/scanner/screens/BarcodeCaptureScreen';
import { BatchScannerScreen } from '@app/features/scanner/screens/BatchScannerScreen';
import { LinkBarcodeScreen } from '@app/features/scanner/screens/LinkBarcodeScreen';
import { ScannedProductFormScreen } from '@app/features/scanner/screens/ScannedProductFormScreen';
import { ScannerScreen } from '@app/features/scanner/screens/ScannerScreen';
import { AboutScreen } from '@app/features/settings/screens/AboutScreen';
import { CurrencyScreen } from '@app/features/settings/screens/CurrencyScreen';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';
import { AisleOrderScreen } from '@app/features/stores/screens/AisleOrderScreen';
import type { StackParams } from '@app/routes';
import { ANIMATION_DURATION_MS } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

import {
  renderScreenLayout,
  renderSwipeableScreenLayout,
} from './screenLayouts';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// These screens are pushed, not presented: a native iOS modal would offset the
// keyboard avoidance and turn every screen above it into a modal too.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: ANIMATION_DURATION_MS,
  gestureEnabled: false,
} as const;

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useAppTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderSwipeableScreenLayout}>
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="CompareStores" component={CompareStoresScreen} />
          <Stack.Screen name="Locations" component={LocationsScreen} />
          <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
          <Stack.Screen name="MergeProduct" component={MergeProductScreen} />
          <Stack.Screen name="AisleOrder" component={AisleOrderScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="LinkBarcode" component={LinkBarcodeScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Currency" component={CurrencyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Csv" component={CsvScreen} />
          <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="AddItem" component={AddItemScreen} />
          <Stack.Screen name="PasteList" component={PasteListScreen} />
          <Stack.Screen name="ReorderLists" component={ReorderListsScreen} />
          <Stack.Screen
            name="AddInventoryItem"
            component={AddInventoryItemScreen}
          />
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="BatchScanner" component={BatchScannerScreen} />
          <Stack.Screen
            name="ScannedProductForm"
            component={ScannedProductFormScreen}
          />
          <Stack.Screen
            name="BarcodeCapture"
            component={BarcodeCaptureScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
