import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { Photo } from "@/lib/api/generated";
import { spacing } from "@/theme/tokens";

function getExplanation(analysis: Photo | null): { title: string; message: string } {
  if (!analysis) {
    return {
      title: "Don't want to wait?",
      message: "Pick the bottle yourself, and we'll send the report with the photo.",
    };
  }
  if (analysis.state === "failed") {
    return {
      title: "We couldn't read this photo",
      message: "Pick the bottle yourself. It earns the same points.",
    };
  }
  if (analysis.detections.length === 0) {
    return {
      title: "No bottles recognized",
      message: "Pick the bottle yourself, or retake the photo closer and straight on.",
    };
  }
  return { title: "No bottles left", message: "Pick the bottle that you want to report." };
}

interface NoItemsCardProps {
  analysis: Photo | null;
  onPickBottle: () => void;
}

export function NoItemsCard({ analysis, onPickBottle }: NoItemsCardProps): ReactNode {
  const { title, message } = getExplanation(analysis);
  return (
    <Card style={styles.card}>
      <Text variant="titleLarge" role="heading">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
      <Button label="Pick the bottle" icon="magnify" onPress={onPickBottle} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
