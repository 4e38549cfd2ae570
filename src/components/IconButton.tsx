import type { ReactNode } from "react";
import { ActivityIndicator, IconButton as PaperIconButton } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/theme/themes";
import { MIN_TOUCH_TARGET } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import type { IconName } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  size = MIN_TOUCH_TARGET,
  color = tone ? TONES[tone].foreground : "onSurface",
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <PaperIconButton
      icon={
        isLoading ? () => <ActivityIndicator size={18} color={colors[color]} aria-hidden /> : icon
      }
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      iconColor={colors[color]}
      containerColor={tone && colors[TONES[tone].background]}
      hitSlop={0}
      style={{ width: size, height: size, borderRadius: size / 2, margin: 0 }}
    />
  );
}
