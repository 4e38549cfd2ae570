import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { useStoreChoice } from "@/hooks/use-review";
import { formatRelativeTime, joinDetails } from "@/lib/format";
import { MODE_LABELS } from "@/lib/review/photo-modes";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { radius, spacing } from "@/theme/tokens";
import { getQueueStatus, type QueueStatus } from "./queue-status";
import { QueueProgress } from "./QueueProgress";

const THUMBNAIL_SIZES = { compact: 48, full: 72 };

interface ThumbnailProps {
  uri: string;
  size: number;
  status: QueueStatus;
}

function Thumbnail({ uri, size, status }: ThumbnailProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Image
        source={uri}
        style={[
          styles.image,
          { width: size, height: size, backgroundColor: colors.surfaceVariant },
        ]}
      />
      <View style={[styles.statusIcon, { backgroundColor: colors.surface }]}>
        <IconCircle icon={status.icon} tone={status.tone} size={24} />
      </View>
    </View>
  );
}

interface QueueRowProps {
  item: QueueItem;
  /** "compact" puts Review or Retry beside the text if there is room, and "full" under it. */
  layout: "compact" | "full";
  onDiscard: () => void;
}

export function QueueRow({ item, layout, onDiscard }: QueueRowProps): ReactNode {
  const { retryPhoto } = useUploadQueue();
  const status = getQueueStatus(item, useIsOnline());
  const storeChoice = useStoreChoice(item);
  const storeName = storeChoice?.kind === "listed" ? storeChoice.store.name : storeChoice?.name;
  const subtitle = joinDetails([
    storeName ?? MODE_LABELS[item.mode],
    formatRelativeTime(item.takenAt, useNow()),
  ]);
  const isNarrow = useIsNarrow();
  const isCompact = layout === "compact" && !isNarrow;
  const thumbnailSize = THUMBNAIL_SIZES[isNarrow ? "compact" : layout];
  const isEditable = !item.report && !item.failure;
  const hasProgressLine = (status.detail ?? status.progress ?? status.retryAtMs) !== undefined;

  const openReview = (): void => router.navigate(`/review/${item.id}`);
  const actionButton = status.action && (
    <Button
      isCompact
      label={status.action === "review" ? "Review" : "Retry"}
      variant={isCompact && status.action === "retry" ? "text" : "tonal"}
      onPress={status.action === "review" ? openReview : () => void retryPhoto(item.id)}
    />
  );
  // A compact row has no room for both, and Review can discard the photo too.
  const discardButton = !(isCompact && status.action === "review") && (
    <View style={styles.discardButton}>
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        accessibilityLabel="Discard photo"
        onPress={onDiscard}
      />
    </View>
  );

  return (
    <View role="listitem">
      <ListRow
        title={status.title}
        subtitle={isCompact && hasProgressLine ? undefined : subtitle}
        leading={<Thumbnail uri={item.photoUri} size={thumbnailSize} status={status} />}
        trailing={
          <View style={styles.trailing}>
            {isCompact && actionButton}
            {discardButton}
          </View>
        }
        onPress={isEditable ? openReview : undefined}
      >
        <QueueProgress status={status} />
      </ListRow>
      {!isCompact && actionButton && <View style={styles.action}>{actionButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.field },
  statusIcon: {
    position: "absolute",
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radius.full,
  },
  trailing: { flexDirection: "row" },
  discardButton: { marginRight: -spacing.sm },
  action: { paddingHorizontal: 14, paddingTop: spacing.xs, paddingBottom: 10 },
});
