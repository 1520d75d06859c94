import type { ReactNode } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAutomaticBackup } from '@app/features/backup/hooks/useAutomaticBackup';
import { InventoryScreen } from '@app/features/inventory/screens/InventoryScreen';
import { ListsScreen } from '@app/features/lists/screens/ListsScreen';
import { PricesScreen } from '@app/features/prices/screens/PricesScreen';
import { StoresScreen } from '@app/features/stores/screens/StoresScreen';
import type { TabParams } from '@app/routes';

import { TabBar } from './TabBar';
import { VisibleStoreProvider } from './VisibleStoreProvider';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useAutomaticBackup();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <VisibleStoreProvider>{children}</VisibleStoreProvider>
      )}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Prices" component={PricesScreen} />
      <Tab.Screen name="Stores" component={StoresScreen} />
    </Tab.Navigator>
  );
}
