import type { ReactNode } from "react";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";
import { customText } from "react-native-paper";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/theme/themes";
import type { TextVariant } from "@/theme/typography";

const PaperText = customText<TextVariant>();

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

export function Text({
  variant = "bodyMedium",
  color = variant === "bodySmall" ? "onSurfaceVariant" : "onSurface",
  align = "left",
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <PaperText
      variant={variant}
      style={[{ color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
