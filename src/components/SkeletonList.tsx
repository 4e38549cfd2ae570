import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/theme/tokens";
import { Card } from "./Card";
import { CardList } from "./CardList";
import { Skeleton } from "./Skeleton";

interface SkeletonListProps {
  /** "bottleCard" has the shape of BottleRowCard, and "row" that of ListRow in a CardList. */
  shape?: "bottleCard" | "row";
  count?: number;
}

export function SkeletonList({ shape = "bottleCard", count = 4 }: SkeletonListProps): ReactNode {
  const indexes = Array.from({ length: count }, (_, index) => index);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {shape === "bottleCard" ? (
        indexes.map((index) => (
          <Card key={index} style={styles.row}>
            <Skeleton width={58} height={74} borderRadius={radius.field} />
            <View style={styles.lines}>
              <Skeleton width="70%" height={16} />
              <Skeleton width="55%" height={12} />
              <Skeleton width="35%" height={20} borderRadius={radius.full} />
            </View>
          </Card>
        ))
      ) : (
        <CardList>
          {indexes.map((index) => (
            <View key={index} style={styles.row}>
              <Skeleton width={40} height={40} borderRadius={radius.full} />
              <View style={styles.lines}>
                <Skeleton width="60%" height={14} />
                <Skeleton width="40%" height={12} />
              </View>
            </View>
          ))}
        </CardList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
