import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { brand, radius } from "@/theme/tokens";

/** The blue that both platforms' maps use for the device's position. */
const POSITION_COLOR = "#2F74E0";

export function UserDot(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { backgroundColor: `${POSITION_COLOR}2E`, borderRadius: radius.full, padding: 9 },
  dot: {
    backgroundColor: POSITION_COLOR,
    borderColor: brand.white,
    borderRadius: radius.full,
    borderWidth: 3,
    height: 16,
    width: 16,
  },
});
