import type { StyleProp, ViewStyle } from "react-native";

import type { Coordinates } from "@/lib/coordinates";

export interface MapPin extends Coordinates {
  id: string;
  /** A price such as "$45", or a short name. */
  label: string;
  accessibilityLabel: string;
}

/** The map fits its pins, the user's position and the home position. */
export interface MapViewProps {
  accessibilityLabel: string;
  pins?: MapPin[];
  selectedPinId?: string | null;
  onPinPress?: (pinId: string) => void;
  userPosition?: Coordinates | null;
  homePosition?: Coordinates | null;
  /** Makes the home pin follow a tap on the map or a drag. */
  onHomePositionChange?: (position: Coordinates) => void;
  /** Enables pan and zoom. Leave it off inside a scrolling list. */
  isInteractive?: boolean;
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
}
