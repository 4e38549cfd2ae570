import type { ComponentProps, ReactNode } from "react";
import Animated, { FadeIn, LinearTransition } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "@/theme/tokens";

/** Fades in when it is added to a list, and slides when a row above it comes or goes. */
export function AnimatedRow(props: ComponentProps<typeof Animated.View>): ReactNode {
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      layout={LinearTransition.duration(MOTION_DURATION_MS)}
      {...props}
    />
  );
}
