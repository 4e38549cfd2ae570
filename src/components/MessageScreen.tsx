import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** A whole screen, outside the tabs, with one centered message. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen hasBottomInset>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
});
