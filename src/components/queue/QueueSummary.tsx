import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { CardList } from "@/components/CardList";
import { SectionHeader } from "@/components/SectionHeader";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { DiscardDialog } from "./DiscardDialog";
import { QueueRow } from "./QueueRow";

const MAX_ROW_COUNT = 3;

/** The newest photos in the queue. */
export function QueueSummary({ items }: { items: QueueItem[] }): ReactNode {
  const [discardedPhotoId, setDiscardedPhotoId] = useState<string | null>(null);

  const label = items.length > MAX_ROW_COUNT ? `See all ${items.length}` : "See all";
  return (
    <>
      <SectionHeader
        title="Upload queue"
        action={{ label, onPress: () => router.push("/queue") }}
      />
      <View role="list">
        <CardList>
          {items
            .slice(-MAX_ROW_COUNT)
            .reverse()
            .map((item) => (
              <QueueRow
                key={item.id}
                item={item}
                layout="compact"
                onDiscard={() => setDiscardedPhotoId(item.id)}
              />
            ))}
        </CardList>
      </View>
      <DiscardDialog photoId={discardedPhotoId} onDismiss={() => setDiscardedPhotoId(null)} />
    </>
  );
}
