import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/theme/tokens";

type CircleProps = PropsWithChildren<{ size: number; backgroundColor: string }>;

/** A decorative disc that centers an icon, initials or the logo. */
export function Circle({ size, backgroundColor, children }: CircleProps): ReactNode {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
