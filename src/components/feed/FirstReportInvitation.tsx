import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { FactList, type Fact } from "@/components/FactList";
import { GroupLabel } from "@/components/GroupLabel";
import { SkeletonList } from "@/components/SkeletonList";
import { StoreRow } from "@/components/store/StoreRow";
import { useMe } from "@/hooks/use-me";
import { useOrigin } from "@/hooks/use-origin";
import { useNearbyStores } from "@/hooks/use-stores";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import type { BottleCategory } from "@/lib/api/generated";
import { CATEGORY_LABELS } from "@/lib/bottle-facts";
import { formatRadius } from "@/lib/format";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

const MAX_STORE_COUNT = 5;

const NO_STORES_FACT: Fact = {
  icon: "store-plus-outline",
  title: "No stores listed here yet",
  text: "Take a photo in any store and type its name. We'll add it for everyone.",
};

export function FirstReportInvitation({ category }: { category?: BottleCategory }): ReactNode {
  const { radiusMi, units } = useMe();
  const { openReport } = useTabNavigation();
  const query = useNearbyStores(useOrigin());
  const stores = getPageItems(query.data).slice(0, MAX_STORE_COUNT);
  const subject = category ? `Nothing in ${CATEGORY_LABELS[category]}` : "Nothing";

  return (
    <View style={styles.container}>
      <EmptyState
        title="Be the first to report"
        message={`${subject} spotted within ${formatRadius(radiusMi, units)} yet. One shelf photo starts the hunt.`}
        action={{ label: "Report a find", icon: "camera", onPress: openReport }}
      />
      {query.isLoading && <SkeletonList shape="row" count={3} />}
      {query.data && stores.length === 0 && <FactList facts={[NO_STORES_FACT]} />}
      {stores.length > 0 && (
        <>
          <GroupLabel>Nearest stores</GroupLabel>
          <CardList>
            {stores.map((store) => (
              <StoreRow key={store.id} store={store} />
            ))}
          </CardList>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
