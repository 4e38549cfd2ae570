import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AnimatedRow } from "@/components/AnimatedRow";
import { BottlePicker } from "@/components/bottle/BottlePicker";
import { Button } from "@/components/Button";
import { DetailHeader } from "@/components/DetailHeader";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { UndoSnackbar } from "@/components/UndoSnackbar";
import { useIsOnline } from "@/hooks/use-is-online";
import { useReviewDraft, useSubmitReport } from "@/hooks/use-review";
import { getErrorMessage } from "@/lib/api/api-error";
import type { Bottle } from "@/lib/api/generated";
import { formatCount } from "@/lib/format";
import { countSightings } from "@/lib/review/items";
import { MAX_ITEM_COUNTS } from "@/lib/review/photo-modes";
import { getReviewRows } from "@/lib/review/rows";
import { getReportErrors, validateReview } from "@/lib/review/validation";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import type { Report } from "@/lib/upload-queue/queued-photo";
import { spacing } from "@/theme/tokens";
import { ItemCard } from "./ItemCard";
import { NoItemsCard } from "./NoItemsCard";
import { PhotoActions } from "./PhotoActions";
import { PhotoNotice } from "./PhotoNotice";
import { ReviewPhoto } from "./ReviewPhoto";
import { StoreChoiceCard } from "./StoreChoiceCard";
import { SubmitBar } from "./SubmitBar";
import { SuggestionCard } from "./SuggestionCard";
import { useCardScroll } from "./use-card-scroll";

const STORE_CARD_ID = "store";

export function ReviewForm({ photo }: { photo: QueueItem }): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { items, storeChoice, ...draft } = useReviewDraft(photo);
  const submission = useSubmitReport(photo.id);
  const { scrollViewRef, contentRef, createCardRef, scrollToCard } = useCardScroll();
  const rows = getReviewRows(items, photo);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const hasItems = items.length > 0;
  const isReading = isOnline && !photo.analysis && !photo.failure && photo.retryAtMs === null;
  const { storeError, generalError } = getReportErrors(storeChoice, photo.rejection);

  function addBottle(bottle: Bottle): void {
    setIsPickerVisible(false);
    draft.addBottle(bottle);
    scrollToCard(STORE_CARD_ID);
  }

  function submitReport(report: Report): void {
    submission.mutate(report, {
      onSuccess: (result) => {
        if (result.status !== "rejected") return router.back();
        const rejectedItem = items.find((_item, index) => index === result.error.itemIndex);
        scrollToCard(rejectedItem?.id ?? STORE_CARD_ID);
      },
    });
  }

  const header = (
    <DetailHeader
      title={hasItems ? `Review ${formatCount(items.length, "bottle")}` : "Review"}
      backIcon="close"
      actions={
        !photo.failure &&
        items.length < MAX_ITEM_COUNTS[photo.mode] && (
          <Button
            label="Add"
            accessibilityLabel="Add a bottle"
            variant="text"
            onPress={() => setIsPickerVisible(true)}
          />
        )
      }
    />
  );
  const footer = hasItems && (
    <SubmitBar
      sightingCount={countSightings(items)}
      validation={validateReview(items, storeChoice)}
      error={submission.error ? getErrorMessage(submission.error) : generalError}
      isPending={submission.isPending}
      onSubmit={submitReport}
      onShowBlocker={(itemId) => scrollToCard(itemId ?? STORE_CARD_ID)}
    />
  );

  return (
    <Screen hasBottomInset header={header} footer={footer}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} style={[styles.content, submission.isPending && styles.locked]}>
          <ReviewPhoto photo={photo} rows={rows} isReading={isReading} />
          <PhotoNotice photo={photo} />
          {(hasItems || !photo.failure) && (
            <View ref={createCardRef(STORE_CARD_ID)} style={styles.store}>
              <StoreChoiceCard
                position={photo.position}
                choice={storeChoice}
                error={storeError}
                onChange={draft.setStoreChoice}
              />
            </View>
          )}
          {photo.suggestedBottleId !== null && !isReading && (
            <SuggestionCard bottleId={photo.suggestedBottleId} rows={rows} onAccept={addBottle} />
          )}
          {rows.map((row) => (
            <AnimatedRow key={row.item.id} ref={createCardRef(row.item.id)}>
              <ItemCard
                photo={photo}
                row={row}
                onChange={draft.updateItem}
                onRemove={() => draft.removeItem(row.item)}
              />
            </AnimatedRow>
          ))}
          {!hasItems && isReading && <SkeletonList count={photo.mode === "shelf" ? 3 : 1} />}
          {!hasItems && !isReading && !photo.failure && (
            <NoItemsCard analysis={photo.analysis} onPickBottle={() => setIsPickerVisible(true)} />
          )}
          <PhotoActions photo={photo} />
        </View>
      </ScrollView>
      <UndoSnackbar
        action={draft.undoableRemoval}
        onDismiss={draft.clearRemoval}
        bottomOffset={spacing.md + (footer ? 0 : insets.bottom)}
      />
      <BottlePicker
        isVisible={isPickerVisible}
        title="Add a bottle"
        onSelect={addBottle}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: spacing.lg, paddingTop: spacing.xs },
  locked: { pointerEvents: "none", opacity: 0.6 },
  store: { gap: spacing.sm },
});
