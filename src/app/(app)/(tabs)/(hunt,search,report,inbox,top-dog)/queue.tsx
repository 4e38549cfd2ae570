import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AnimatedRow } from "@/components/AnimatedRow";
import { Card } from "@/components/Card";
import { DetailHeader } from "@/components/DetailHeader";
import { EmptyState } from "@/components/EmptyState";
import { DiscardDialog } from "@/components/queue/DiscardDialog";
import { QueueRow } from "@/components/queue/QueueRow";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import { spacing } from "@/theme/tokens";

function QueueList(): ReactNode {
  const { openReport } = useTabNavigation();
  const { isLoaded, items } = useUploadQueue();
  const [discardedPhotoId, setDiscardedPhotoId] = useState<string | null>(null);

  if (!isLoaded) return <SkeletonList count={3} />;
  if (items.length === 0) {
    return (
      <EmptyState
        title="Nothing left to send"
        message="Photos taken on a weak signal wait here until they're reported."
        action={{
          label: "Report a find",
          icon: "camera",
          onPress: openReport,
        }}
      />
    );
  }
  return (
    <>
      <View role="list" style={styles.list}>
        {[...items].reverse().map((item) => (
          <AnimatedRow key={item.id}>
            <Card isPadded={false} style={styles.card}>
              <QueueRow item={item} layout="full" onDiscard={() => setDiscardedPhotoId(item.id)} />
            </Card>
          </AnimatedRow>
        ))}
      </View>
      <Text variant="bodySmall" align="center">
        Each photo remembers where you took it, so you can finish at home within 14 days.
      </Text>
      <DiscardDialog photoId={discardedPhotoId} onDismiss={() => setDiscardedPhotoId(null)} />
    </>
  );
}

export default function QueueScreen(): ReactNode {
  return (
    <Screen isScrollable header={<DetailHeader title="Upload queue" />}>
      <QueueList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { paddingVertical: spacing.xs },
});
