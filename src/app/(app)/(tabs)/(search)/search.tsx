import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { BottlePicker } from "@/components/bottle/BottlePicker";
import { NearbyFeed } from "@/components/feed/NearbyFeed";
import { NearbyTabHeader } from "@/components/NearbyTabHeader";
import { Screen } from "@/components/Screen";
import { AttachBarcodePicker } from "@/components/search/AttachBarcodePicker";
import { BottleSearchList } from "@/components/search/BottleSearchList";
import { CategoryFilter } from "@/components/search/CategoryFilter";
import { ScanBarcodeButton } from "@/components/search/ScanBarcodeButton";
import { SearchResultRow } from "@/components/search/SearchResultRow";
import { SearchField } from "@/components/SearchField";
import { useHuntItems } from "@/hooks/use-hunt-items";
import type { Bottle, BottleCategory } from "@/lib/api/generated";
import type { BottleFormValues } from "@/lib/bottle-form";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

export default function SearchScreen(): ReactNode {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [category, setCategory] = useState<BottleCategory>();
  const [draft, setDraft] = useState<Partial<BottleFormValues>>();
  const [unknownUpc, setUnknownUpc] = useState<string | null>(null);
  // Offline matches have no `huntItem`, so the cached hunt list marks them.
  const listedBottleIds = new Set(getPageItems(useHuntItems().data).map((item) => item.bottleId));

  // "Add bottle" on the Hunt tab passes `focus`, which saves the tap on the field.
  useEffect(() => {
    if (!focus) return;
    inputRef.current?.focus();
    router.setParams({ focus: undefined });
  }, [focus]);

  function openCreatedBottle(bottle: Bottle): void {
    setDraft(undefined);
    router.push(`/bottles/${bottle.id}`);
  }

  return (
    <Screen header={<NearbyTabHeader title="Search" />}>
      <View style={styles.field}>
        <SearchField
          ref={inputRef}
          accessibilityLabel="Search bottles"
          placeholder="Bottle, brand or barcode"
          value={text}
          onChangeText={setText}
          trailing={<ScanBarcodeButton onScan={setText} />}
        />
      </View>
      <View style={styles.categories}>
        <CategoryFilter category={category} onChange={setCategory} />
      </View>
      {text.trim() === "" ? (
        <NearbyFeed category={category} />
      ) : (
        <BottleSearchList
          text={text}
          category={category}
          renderMatch={(bottle) => (
            <SearchResultRow
              bottle={bottle}
              isOnList={Boolean(bottle.huntItem) || listedBottleIds.has(bottle.id)}
            />
          )}
          onCreate={setDraft}
          onAttachBarcode={setUnknownUpc}
        />
      )}
      <BottlePicker
        isVisible={draft !== undefined}
        title="Create bottle"
        initialDraft={draft}
        onSelect={openCreatedBottle}
        onDismiss={() => setDraft(undefined)}
      />
      <AttachBarcodePicker upc={unknownUpc} onDismiss={() => setUnknownUpc(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  categories: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
