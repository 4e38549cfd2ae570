import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LIMITED_FONT_SCALE, spacing } from "@/theme/tokens";

import { Text } from "./Text";

interface StepHeadingProps {
  title: string;
  message: ReactNode;
}

/** The title and explanation of a set-up step. */
export function StepHeading({ title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="headlineLarge" role="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
