import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUnreadAlertCount } from "@/hooks/use-alerts";
import { useAppTheme } from "@/hooks/use-app-theme";
import { spacing } from "@/theme/tokens";
import { TabBarItem } from "./TabBarItem";

export const TABS = [
  { routeName: "(hunt)", label: "Hunt", icon: "target" },
  { routeName: "(search)", label: "Search", icon: "magnify" },
  { routeName: "(report)", label: "Report", icon: "camera" },
  { routeName: "(inbox)", label: "Alerts", icon: "bell-outline" },
  { routeName: "(top-dog)", label: "Top Dog", icon: "trophy-outline" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme();
  const unreadAlertCount = useUnreadAlertCount();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // The selected tab's stack listens for this event and pops to its first screen.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {TABS.map(({ routeName, label, icon }) => (
        <TabBarItem
          key={routeName}
          label={label}
          icon={icon}
          isSelected={routeName === selectedRouteName}
          isRaised={routeName === "(report)"}
          unreadCount={routeName === "(inbox)" ? unreadAlertCount : 0}
          onPress={() => selectTab(routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs, borderTopWidth: 1 },
});
