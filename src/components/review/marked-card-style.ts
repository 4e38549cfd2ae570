import type { ViewStyle } from "react-native";
import { brand } from "@/theme/tokens";

/** Marks a card that needs the user's attention. The shadow thickens its border without a reflow. */
export const MARKED_CARD_STYLE: ViewStyle = {
  borderColor: brand.amber,
  boxShadow: `0 0 0 1px ${brand.amber}`,
};
