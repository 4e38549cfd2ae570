import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import type { SingleChoiceProps } from "@/components/single-choice";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import type { User } from "@/lib/api/generated";
import { CATEGORY_OPTIONS } from "@/lib/bottle-facts";
import { FEED_TYPE_OPTIONS, type FeedFilter } from "@/lib/feed";
import { formatRadius, formatShortPrice } from "@/lib/format";

type FieldOptions<Name extends keyof FeedFilter> = SingleChoiceProps<FeedFilter[Name]>["options"];

const ANY_OPTION = { value: undefined, label: "Any" };
const RADII_MI = [2, 5, 10, 25, 50];

const PRICE_OPTIONS = [3000, 5000, 10_000, 20_000].map((priceCents) => ({
  value: priceCents,
  label: formatShortPrice(priceCents),
}));

const SORT_OPTIONS: FieldOptions<"sort"> = [
  { value: undefined, label: "Newest" },
  { value: "nearest", label: "Nearest" },
  { value: "cheapest", label: "Cheapest" },
];

/** The user's own radius is always an option, and is the default. */
function getRadiusOptions(user: User): FieldOptions<"radiusMi"> {
  return [...new Set([...RADII_MI, user.radiusMi])]
    .sort((first, second) => first - second)
    .map((radiusMi) => ({
      value: radiusMi === user.radiusMi ? undefined : radiusMi,
      label: formatRadius(radiusMi, user.units),
    }));
}

interface FeedFilterFieldsProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilterFields({ filter, onChange }: FeedFilterFieldsProps): ReactNode {
  const user = useMe();

  function renderField<Name extends keyof FeedFilter>(
    name: Name,
    label: string,
    options: FieldOptions<Name>,
  ): ReactNode {
    return (
      <View style={styles.field}>
        <Text variant="labelMedium" color="onSurfaceVariant">
          {label}
        </Text>
        <ChipRow
          accessibilityLabel={label}
          layout="wrap"
          options={options}
          value={filter[name]}
          onChange={(value) => onChange({ ...filter, [name]: value })}
        />
      </View>
    );
  }

  return (
    <>
      {renderField("feedType", "Show", FEED_TYPE_OPTIONS)}
      {renderField("category", "Category", [ANY_OPTION, ...CATEGORY_OPTIONS])}
      {renderField("maxPriceCents", "Maximum price", [ANY_OPTION, ...PRICE_OPTIONS])}
      {renderField("radiusMi", "Distance", getRadiusOptions(user))}
      {renderField("sort", "Sort by", SORT_OPTIONS)}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
