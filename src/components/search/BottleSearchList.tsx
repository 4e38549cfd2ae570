import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { PagedList } from "@/components/PagedList";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { useBottleSearch, type BottleMatch } from "@/hooks/use-bottle-search";
import { hasErrorCode } from "@/lib/api/api-error";
import type { BottleCategory } from "@/lib/api/generated";
import { CATEGORY_LABELS } from "@/lib/bottle-facts";
import type { BottleFormValues } from "@/lib/bottle-form";
import { spacing } from "@/theme/tokens";

interface BottleSearchListProps {
  /** Words or a barcode. */
  text: string;
  category?: BottleCategory;
  renderMatch: (bottle: BottleMatch) => ReactNode;
  onCreate?: (draft: Partial<BottleFormValues>) => void;
  onAttachBarcode?: (upc: string) => void;
}

export function BottleSearchList({
  text,
  category,
  renderMatch,
  onCreate,
  onAttachBarcode,
}: BottleSearchListProps): ReactNode {
  const { query, matches, upc, isFromCache } = useBottleSearch(text, category);
  const draft = upc ? { upc } : { name: text.trim(), category: category ?? null };
  const createAction =
    onCreate && ({ label: "Create bottle", icon: "plus", onPress: () => onCreate(draft) } as const);

  function renderEmptyState(): ReactNode {
    if (isFromCache) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="aging"
          title="No saved bottle matches"
          message="We'll search the whole catalog as soon as you have a signal."
        />
      );
    }
    if (query.isPlaceholderData) return <SkeletonList />;
    if (upc) {
      return (
        <EmptyState
          icon="barcode"
          title="We don't know that barcode"
          message="Tell us which bottle it's on, and the next hunter will find it."
          action={
            onAttachBarcode && {
              label: "Pick the bottle",
              icon: "magnify",
              onPress: () => onAttachBarcode(upc),
            }
          }
        >
          {createAction && <Button variant="outlined" {...createAction} />}
        </EmptyState>
      );
    }
    const scope = category ? ` in ${CATEGORY_LABELS[category]}` : "";
    return (
      <EmptyState
        title="No bottles found"
        message={`Nothing${scope} matches “${text.trim()}”.`}
        action={createAction}
      />
    );
  }

  if (hasErrorCode(query.error, "invalid_input")) {
    return (
      <View style={styles.notice}>
        <ErrorNotice message={query.error?.message} />
      </View>
    );
  }
  return (
    <PagedList
      // A new first result resets the scroll position.
      key={matches[0]?.id}
      query={query}
      items={matches}
      keyExtractor={(bottle) => bottle.id}
      renderItem={renderMatch}
      gap={spacing.sm}
      empty={renderEmptyState()}
      footer={
        createAction &&
        matches.length > 0 &&
        !upc &&
        !isFromCache &&
        !query.hasNextPage && (
          <View style={styles.footer}>
            <Text variant="bodySmall">Not the one you mean?</Text>
            <Button variant="tonal" isCompact {...createAction} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { alignItems: "center", gap: spacing.sm, padding: spacing.md },
});
