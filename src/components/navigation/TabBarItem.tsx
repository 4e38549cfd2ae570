import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Circle } from "@/components/Circle";
import { CountBadge } from "@/components/CountBadge";
import { Icon, type IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { brand, fontFamily, PRESSED_OPACITY, radius, spacing } from "@/theme/tokens";

/** Five labels share one line, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.25;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  isRaised: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  isRaised,
  unreadCount,
  onPress,
}: TabBarItemProps): ReactNode {
  const { colors } = useAppTheme();
  const color = isSelected ? "onSurface" : "onSurfaceVariant";

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={styles.item}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.indicator,
              (isSelected || pressed) &&
                !isRaised && { backgroundColor: colors.secondaryContainer },
            ]}
          >
            {isRaised ? (
              <View style={styles.raised}>
                <Circle size={62} backgroundColor={colors.surface}>
                  <View style={pressed && { opacity: PRESSED_OPACITY }}>
                    <IconCircle icon={icon} tone="accent" size={54} />
                  </View>
                </Circle>
              </View>
            ) : (
              <Icon name={icon} size={24} color={color} />
            )}
            <CountBadge count={unreadCount} style={styles.count} />
          </View>
          <Text
            variant="labelSmall"
            color={color}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{ fontSize: 11, fontFamily: isSelected ? fontFamily.bold : fontFamily.medium }}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.md },
  indicator: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
  raised: { position: "absolute", bottom: -spacing.xs },
  count: { top: -2, right: 6, backgroundColor: brand.red, color: brand.white },
});
