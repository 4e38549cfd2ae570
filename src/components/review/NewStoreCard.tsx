import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FieldMessage } from "@/components/FieldMessage";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { zStoreName } from "@/lib/api/generated/zod.gen";
import { spacing } from "@/theme/tokens";

interface NewStoreCardProps {
  name: string;
  onStartTyping: () => void;
  onAdd: (name: string) => void;
}

export function NewStoreCard({ name, onStartTyping, onAdd }: NewStoreCardProps): ReactNode {
  const issueCode = zStoreName.safeParse(name).error?.issues[0]?.code;
  const hasName = issueCode !== "too_small";

  return (
    <Card isPadded={false}>
      <ListRow
        title="Store not listed?"
        subtitle={
          hasName
            ? "The spot where you took the photo becomes public. Add only a real store, never a home."
            : "Type its name above, and we'll add it."
        }
        onPress={hasName ? undefined : onStartTyping}
        leading={<IconCircle icon="store-plus-outline" tone="accent" />}
      />
      {hasName && (
        <View style={styles.action}>
          {issueCode ? (
            <FieldMessage error={`Use at most ${zStoreName.maxLength} characters`} />
          ) : (
            <Button label={`Add “${name}”`} variant="tonal" onPress={() => onAdd(name)} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
