import type { ReactNode } from "react";
import { useAppTheme } from "@/hooks/use-app-theme";
import { TONES, type Tone } from "@/theme/tones";
import { Circle } from "./Circle";
import { Icon, type IconName } from "./Icon";

const ICON_SIZE_RATIO = 0.52;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "info", size = 40 }: IconCircleProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Circle size={size} backgroundColor={colors[background]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </Circle>
  );
}
