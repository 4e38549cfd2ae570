import { useRef, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import {
  CreateBottleScreen,
  type CreateBottleHandle,
} from "@/components/create-bottle/CreateBottleScreen";
import { DetailHeader } from "@/components/DetailHeader";
import { FullScreenModal } from "@/components/FullScreenModal";
import { Screen } from "@/components/Screen";
import { BottleSearchList } from "@/components/search/BottleSearchList";
import { SearchField } from "@/components/SearchField";
import type { Bottle } from "@/lib/api/generated";
import type { BottleFormValues } from "@/lib/bottle-form";
import { spacing } from "@/theme/tokens";
import { BottleListRow } from "./BottleListRow";

interface PickerStepsProps {
  title?: string;
  initialQuery?: string;
  canCreate?: boolean;
  /** Opens Create bottle with these values, skipping the search. */
  initialDraft?: Partial<BottleFormValues>;
  /** Receives the chosen or created bottle. The caller then hides the picker. */
  onSelect: (bottle: Bottle) => void;
  onDismiss: () => void;
}

interface BottlePickerProps extends PickerStepsProps {
  isVisible: boolean;
  /** Dialogs that open over the picker. */
  children?: ReactNode;
}

const DEFAULT_TITLE = "Pick a bottle";

function PickerSteps({
  title = DEFAULT_TITLE,
  initialQuery = "",
  canCreate = true,
  initialDraft,
  onSelect,
  onDismiss,
  formRef,
}: PickerStepsProps & { formRef: Ref<CreateBottleHandle> }): ReactNode {
  const [text, setText] = useState(initialQuery);
  const [draft, setDraft] = useState(initialDraft);

  if (draft) {
    return (
      <CreateBottleScreen
        ref={formRef}
        draft={draft}
        onDone={onSelect}
        onClose={initialDraft ? onDismiss : () => setDraft(undefined)}
      />
    );
  }
  return (
    <Screen
      hasBottomInset
      header={<DetailHeader title={title} backIcon="close" onBack={onDismiss} />}
    >
      <View style={styles.field}>
        <SearchField
          accessibilityLabel="Find a bottle"
          placeholder="Bottle, brand or nickname"
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </View>
      <BottleSearchList
        text={text}
        onCreate={canCreate ? setDraft : undefined}
        renderMatch={(bottle) => (
          <Card isPadded={false}>
            <BottleListRow bottle={bottle} onPress={() => onSelect(bottle)} />
          </Card>
        )}
      />
    </Screen>
  );
}

/** A full-screen catalog search, with Create bottle, that returns one bottle. */
export function BottlePicker({ isVisible, children, ...stepProps }: BottlePickerProps): ReactNode {
  const formRef = useRef<CreateBottleHandle>(null);
  return (
    <FullScreenModal
      isVisible={isVisible}
      accessibilityLabel={stepProps.title ?? DEFAULT_TITLE}
      onRequestClose={() =>
        formRef.current ? formRef.current.requestClose() : stepProps.onDismiss()
      }
    >
      <PickerSteps {...stepProps} formRef={formRef} />
      {children}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
