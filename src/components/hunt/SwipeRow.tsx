import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/theme/themes";
import { MOTION_DURATION_MS, radius, spacing } from "@/theme/tokens";

const SWIPE_THRESHOLD = 110;

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onSelect: () => Promise<void>;
}

interface SwipeRowProps {
  rightwardAction: SwipeAction;
  leftwardAction: SwipeAction;
  /** `isDragging` lets the row ignore the press that ends a drag with a mouse or trackpad. */
  children: (isDragging: () => boolean) => ReactNode;
}

function ActionPanel({
  action,
  justifyContent,
}: {
  action: SwipeAction;
  justifyContent: "flex-start" | "flex-end";
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.panel, { justifyContent, backgroundColor: colors[action.color] }]}
    >
      <Icon name={action.icon} size={22} color="surface" />
      <Text variant="labelLarge" color="surface">
        {action.label}
      </Text>
    </View>
  );
}

/** A full swipe slides the row out, collapses it and then runs the action. */
export function SwipeRow({ rightwardAction, leftwardAction, children }: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isDragging = useSharedValue(false);
  const rowHeight = useSharedValue(0);
  const collapseProgress = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    marginBottom: -(rowHeight.get() + spacing.md) * collapseProgress.get(),
  }));

  function handleSwipe(direction: SwipeDirection): void {
    const action = direction === SwipeDirection.RIGHT ? rightwardAction : leftwardAction;
    const runAction = (): void => {
      // The row is still mounted afterwards only if the action failed.
      void action.onSelect().then(() => {
        swipeableRef.current?.close();
        collapseProgress.set(0);
      });
    };
    collapseProgress.set(
      withTiming(1, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(runAction)),
    );
  }

  return (
    <Animated.View
      style={collapseStyle}
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
    >
      <Swipeable
        ref={swipeableRef}
        leftThreshold={SWIPE_THRESHOLD}
        rightThreshold={SWIPE_THRESHOLD}
        renderLeftActions={() => (
          <ActionPanel action={rightwardAction} justifyContent="flex-start" />
        )}
        renderRightActions={() => <ActionPanel action={leftwardAction} justifyContent="flex-end" />}
        onSwipeableOpenStartDrag={() => isDragging.set(true)}
        onSwipeableClose={() => isDragging.set(false)}
        onSwipeableWillOpen={handleSwipe}
        containerStyle={styles.container}
      >
        {children(() => isDragging.get())}
      </Swipeable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  panel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
});
