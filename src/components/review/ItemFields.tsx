import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Chip } from "@/components/Chip";
import { FieldMessage } from "@/components/FieldMessage";
import { FieldOutline } from "@/components/FieldOutline";
import { Notice } from "@/components/Notice";
import { PriceField } from "@/components/PriceField";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatRoundedPrice, formatShortPrice } from "@/lib/format";
import type { ReviewItem } from "@/lib/review/draft";
import { setItemPrice } from "@/lib/review/items";
import type { ReviewRow } from "@/lib/review/rows";
import { spacing } from "@/theme/tokens";

/** "4" on the way to "44.99" is no mistake, so a price is judged only after a pause in typing. */
const TYPING_PAUSE_MS = 800;
const MIN_PRICE_WIDTH = 96;
const MAX_PRICE_WIDTH = 124;

interface ItemFieldsProps {
  row: ReviewRow;
  onChange: (item: ReviewItem) => void;
}

export function ItemFields({ row, onChange }: ItemFieldsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { item, rejectionMessage } = row;
  const isTyping = useDebouncedValue(item.priceText, TYPING_PAUSE_MS) !== item.priceText;
  const validation = isTyping ? null : row.validation;
  const priceError = validation?.status === "invalidPrice" ? validation.message : undefined;

  return (
    <>
      <View>
        <View style={styles.fields}>
          <View
            style={{
              flexGrow: 1,
              flexBasis: MIN_PRICE_WIDTH * fontScale,
              maxWidth: MAX_PRICE_WIDTH * fontScale,
            }}
          >
            <PriceField
              accessibilityLabel="Price"
              value={item.priceText}
              onChangeText={(priceText) => onChange(setItemPrice(item, priceText))}
            />
            {priceError && <FieldOutline isFocused={false} hasError />}
          </View>
          <View style={styles.toggles}>
            <Chip
              role="checkbox"
              label="New arrival"
              isSelected={item.isNewArrival}
              onPress={() => onChange({ ...item, isNewArrival: !item.isNewArrival })}
            />
            <Chip
              role="checkbox"
              label="Rare"
              isSelected={item.isRare}
              onPress={() => onChange({ ...item, isRare: !item.isRare })}
            />
          </View>
        </View>
        <FieldMessage error={priceError ?? rejectionMessage} />
      </View>
      {validation?.status === "unusualPrice" && (
        <Notice
          icon="tag-outline"
          title={`Is ${formatShortPrice(validation.priceCents)} right?`}
          message={`It's usually about ${formatRoundedPrice(validation.medianPriceCents)}.`}
          action={{
            label: "Yes, it is",
            onPress: () => onChange({ ...item, isPriceConfirmed: true }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
  toggles: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%", columnGap: spacing.sm },
});
