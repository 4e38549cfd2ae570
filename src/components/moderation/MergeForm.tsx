import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { GroupLabel } from "@/components/GroupLabel";
import { Text } from "@/components/Text";
import type { Bottle } from "@/lib/api/generated";
import { MergePreview } from "./MergePreview";
import { MergeSlot } from "./MergeSlot";
import { MergeSuggestions } from "./MergeSuggestions";

export function MergeForm({ initialSource }: { initialSource?: Bottle }): ReactNode {
  const [source, setSource] = useState(initialSource);
  const [target, setTarget] = useState<Bottle>();

  function swapBottles(): void {
    setSource(target);
    setTarget(source);
  }

  function renderNextStep(): ReactNode {
    if (!source) {
      return (
        <Text variant="bodySmall" align="center">
          You can check what will move before anything changes.
        </Text>
      );
    }
    if (!target) return <MergeSuggestions source={source} onSelect={setTarget} />;
    if (source.id === target.id) return <ErrorNotice message="Pick two different bottles." />;
    return <MergePreview request={{ sourceId: source.id, targetId: target.id }} />;
  }

  return (
    <>
      <GroupLabel>Duplicate to remove</GroupLabel>
      <MergeSlot
        name="the duplicate"
        bottle={source}
        initialQuery={target?.brand}
        onChange={setSource}
      />
      <View style={styles.targetHeader}>
        <GroupLabel>Bottle to keep</GroupLabel>
        {source && target && (
          <Button
            label="Swap"
            accessibilityLabel="Swap the two bottles"
            icon="swap-vertical"
            variant="text"
            isCompact
            style={styles.swap}
            onPress={swapBottles}
          />
        )}
      </View>
      <MergeSlot
        name="the bottle to keep"
        bottle={target}
        initialQuery={source?.brand}
        onChange={setTarget}
      />
      {renderNextStep()}
    </>
  );
}

const styles = StyleSheet.create({
  targetHeader: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
  // Negative margins center the 44-point target on the label without adding height.
  swap: { marginTop: -9, marginBottom: -17 },
});
