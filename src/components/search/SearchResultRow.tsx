import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { Card } from "@/components/Card";
import { AddToHuntButton } from "@/components/hunt/AddToHuntButton";
import { Pill } from "@/components/Pill";
import type { BottleMatch } from "@/hooks/use-bottle-search";
import type { BottleResult } from "@/lib/api/generated";
import { formatRoundedPrice } from "@/lib/format";
import { spacing } from "@/theme/tokens";

function formatAvailability({ storeCount, lowestPriceCents }: BottleResult["nearby"]): string {
  if (lowestPriceCents === null) return `${storeCount} nearby`;
  return `${storeCount} nearby · ${formatRoundedPrice(lowestPriceCents)}${storeCount > 1 ? "+" : ""}`;
}

interface SearchResultRowProps {
  bottle: BottleMatch;
  isOnList: boolean;
}

export function SearchResultRow({ bottle, isOnList }: SearchResultRowProps): ReactNode {
  const availability = bottle.nearby?.storeCount ? formatAvailability(bottle.nearby) : null;
  return (
    <Card isPadded={false}>
      <BottleListRow
        bottle={bottle}
        onPress={() => router.push(`/bottles/${bottle.id}`)}
        // The key keeps a pending addition from moving to another bottle in a recycled row.
        trailing={<AddToHuntButton key={bottle.id} bottle={bottle} isOnList={isOnList} />}
      >
        {(availability !== null || bottle.isAllocated) && (
          <View style={styles.badges}>
            {availability !== null && <Pill tone="fresh" label={availability} />}
            {bottle.isAllocated && <Badge kind="allocated" />}
          </View>
        )}
      </BottleListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, paddingTop: 2 },
});
