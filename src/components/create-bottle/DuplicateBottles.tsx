import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BottleListRow } from "@/components/bottle/BottleListRow";
import { CardList } from "@/components/CardList";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Bottle } from "@/lib/api/generated";

const MAX_DUPLICATE_COUNT = 3;

interface DuplicateBottlesProps {
  title: string;
  bottles: readonly Bottle[];
  onSelect: (bottle: Bottle) => void;
}

/** Offers catalog bottles that the one being created may duplicate. */
export function DuplicateBottles({ title, bottles, onSelect }: DuplicateBottlesProps): ReactNode {
  const { colors } = useAppTheme();
  if (bottles.length === 0) return null;
  return (
    <CardList>
      <View aria-live="polite" style={[styles.header, { backgroundColor: colors.agingContainer }]}>
        <Text variant="labelMedium" color="aging" role="heading">
          {title}
        </Text>
      </View>
      {bottles.slice(0, MAX_DUPLICATE_COUNT).map((bottle) => (
        <BottleListRow key={bottle.id} bottle={bottle} onPress={() => onSelect(bottle)} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 14, paddingVertical: 10 },
});
