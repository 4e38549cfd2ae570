import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { GroupLabel } from "@/components/GroupLabel";
import { SkeletonList } from "@/components/SkeletonList";
import { useSuggestedBottles } from "@/hooks/use-bottles";
import { spacing } from "@/theme/tokens";
import { AddToHuntButton } from "./AddToHuntButton";

export function EmptyHunt({ onAdd }: { onAdd: () => void }): ReactNode {
  const { data: suggestions = [], isLoading } = useSuggestedBottles();
  return (
    <View style={styles.container}>
      <EmptyState
        title="Add the bottles you're chasing"
        message="We'll tell you when another hunter spots one on a shelf near you."
        action={{ label: "Add a bottle", icon: "plus", onPress: onAdd }}
      />
      {isLoading && <SkeletonList shape="row" count={3} />}
      {suggestions.length > 0 && (
        <>
          <GroupLabel>Most hunted</GroupLabel>
          <CardList>
            {suggestions.map((bottle) => (
              <BottleListRow
                key={bottle.id}
                bottle={bottle}
                onPress={() => router.push(`/bottles/${bottle.id}`)}
                trailing={<AddToHuntButton bottle={bottle} />}
              />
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
