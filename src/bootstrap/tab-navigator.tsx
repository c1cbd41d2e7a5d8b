import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Archive from 'lucide-react-native/icons/archive';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { contentColumn, spacing, useColors } from '@/shared/theme';
import { useAppState } from '@/store/store-context';
import { TabButton } from './tab-button';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.stock', icon: Archive },
  { routeName: 'restock', labelKey: 'tabs.restock', icon: ShoppingBasket },
  { routeName: 'preparedness', labelKey: 'tabs.preparedness', icon: ShieldCheck },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

/** The default bar gives all tabs one width, which truncates "Preparedness" on a narrow screen. */
function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const restockEntries = useAppState(({ stored }) => stored.stockpile.restockEntries);
  const openEntryCount = restockEntries.filter((entry) => entry.state === 'open').length;

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    // A list scrolls to its top on tabPress.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigateToTab(route.key);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => (
          <TabButton
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            badgeCount={routeName === 'restock' ? openEntryCount : 0}
            isSelected={state.routes[state.index]?.name === routeName}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.xs },
});
