import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DetailHeader } from "@/components/DetailHeader";
import { FlagList } from "@/components/moderation/FlagList";
import { SuspensionList } from "@/components/moderation/SuspensionList";
import { UserBottleList } from "@/components/moderation/UserBottleList";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { spacing } from "@/theme/tokens";

type Section = "flags" | "bottles" | "suspensions";

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  { value: "flags", label: "Flags" },
  { value: "bottles", label: "Bottles" },
  { value: "suspensions", label: "Suspended" },
];

export default function ModerationScreen(): ReactNode {
  const [section, setSection] = useState<Section>("flags");
  return (
    <Screen header={<DetailHeader title="Moderation" />}>
      <View style={styles.sections}>
        <SegmentedControl
          accessibilityLabel="Section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "flags" && <FlagList />}
      {section === "bottles" && <UserBottleList />}
      {section === "suspensions" && <SuspensionList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
