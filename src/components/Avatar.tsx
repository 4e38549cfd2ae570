import type { ReactNode } from "react";
import { useAppTheme } from "@/hooks/use-app-theme";
import { fontFamily } from "@/theme/tokens";
import { Circle } from "./Circle";
import { Text } from "./Text";

const FONT_SIZE_RATIO = 0.35;

export function Avatar({ handle, size = 40 }: { handle: string; size?: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Circle size={size} backgroundColor={colors.secondaryContainer}>
      <Text
        color="secondary"
        allowFontScaling={false}
        style={{
          fontFamily: fontFamily.bold,
          fontSize: size * FONT_SIZE_RATIO,
          lineHeight: size / 2,
        }}
      >
        {handle.slice(0, 2).toUpperCase()}
      </Text>
    </Circle>
  );
}
