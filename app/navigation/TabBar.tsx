import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Box } from '@app/components/Box';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAppTheme } from '@app/theme/ThemeContext';

// VoiceOver announces no role for "tab".
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Scanner is a stack route, so it opens above the tabs. */
const TABS = [
  {
    route: 'Lists',
    label: 'tabs.lists',
    icon: 'basket-outline',
    selectedIcon: 'basket',
  },
  {
    route: 'Inventory',
    label: 'tabs.inventory',
    icon: 'fridge-outline',
    selectedIcon: 'fridge',
  },
  {
    route: 'Scanner',
    label: 'tabs.scan',
    icon: 'barcode-scan',
    selectedIcon: 'barcode-scan',
  },
  {
    route: 'Prices',
    label: 'tabs.prices',
    icon: 'tag-outline',
    selectedIcon: 'tag',
  },
  {
    route: 'Stores',
    label: 'tabs.stores',
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
  },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Box
      role="tablist"
      background="surface"
      style={[
        styles.bar,
        { borderTopColor: colors.separator, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ route, label, icon, selectedIcon }) => {
        const isSelected = state.routeNames[state.index] === route;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route, {})}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? selectedIcon : icon}
              size={26}
              color={color}
            />
            <Text
              variant="small"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: 1,
    paddingBottom: 6,
    paddingTop: 8,
  },
});
