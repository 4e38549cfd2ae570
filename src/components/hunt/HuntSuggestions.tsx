import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { CardList } from "@/components/CardList";
import { GroupLabel } from "@/components/GroupLabel";
import { SkeletonList } from "@/components/SkeletonList";
import { useSuggestedBottles } from "@/hooks/use-bottles";
import type { HuntItem } from "@/lib/api/generated";
import { spacing } from "@/theme/tokens";
import { AddToHuntButton } from "./AddToHuntButton";

/** The most hunted bottles, or allocated ones on a new server, except those in `huntItems`. */
export function HuntSuggestions({ huntItems }: { huntItems: HuntItem[] }): ReactNode {
  const { data = [], isLoading } = useSuggestedBottles();
  const bottles = data.filter(({ id }) => !huntItems.some((item) => item.bottleId === id));
  if (!isLoading && bottles.length === 0) return null;

  return (
    <View style={styles.container}>
      <GroupLabel>Worth the hunt</GroupLabel>
      {isLoading ? (
        <SkeletonList shape="row" count={3} />
      ) : (
        <CardList>
          {bottles.map((bottle) => (
            <BottleListRow
              key={bottle.id}
              bottle={bottle}
              onPress={() => router.push(`/bottles/${bottle.id}`)}
              trailing={<AddToHuntButton bottle={bottle} />}
            />
          ))}
        </CardList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.md },
});
