import { Platform } from "react-native";
import Toast from "react-native-simple-toast";

import { brand } from "@/theme/tokens";

import type { ToastAdapter } from "../toast";

/** Lifts the toast above the tab bar on iOS. Android positions toasts itself. */
const IOS_OFFSET_POINTS = -80;

export const toast: ToastAdapter = {
  show: (message) => {
    if (Platform.OS === "android") return Toast.show(message, Toast.LONG);
    Toast.showWithGravityAndOffset(message, Toast.LONG, Toast.BOTTOM, 0, IOS_OFFSET_POINTS, {
      backgroundColor: brand.navy,
      textColor: brand.white,
    });
  },
};
