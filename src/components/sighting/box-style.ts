import type { ViewStyle } from "react-native";
import type { Box } from "@/lib/api/generated";

/** Positions a view at `box`, which is in fractions of its parent. */
export function getBoxStyle([x = 0, y = 0, width = 0, height = 0]: Box): ViewStyle {
  return {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}
