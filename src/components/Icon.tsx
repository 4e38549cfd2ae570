import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactNode } from "react";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/theme/themes";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the accessibility label. */
export function Icon({ name, size = 20, color = "onSurface" }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
