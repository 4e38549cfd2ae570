import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { CardList } from "@/components/CardList";
import { ErrorNotice } from "@/components/ErrorNotice";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { RadiusSlider } from "@/components/location/RadiusSlider";
import { SectionHeader } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { SingleChoiceProps } from "@/components/single-choice";
import { Text } from "@/components/Text";
import { useThemePreference } from "@/contexts/theme-context";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useMe, useUpdateMe } from "@/hooks/use-me";
import { spacing } from "@/theme/tokens";

import { LinkRow } from "./LinkRow";

const UNIT_OPTIONS = [
  { value: "mi", label: "Miles" },
  { value: "km", label: "Kilometers" },
] as const;

const THEME_OPTIONS = [
  { value: "system", label: "Auto" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function ChoiceRow<Value>(props: SingleChoiceProps<Value>): ReactElement {
  const isStacked = useIsNarrow();
  return (
    <View style={styles.choiceRow}>
      <Text variant="titleMedium" style={styles.choiceLabel}>
        {props.accessibilityLabel}
      </Text>
      <View style={{ flexGrow: 1, flexBasis: isStacked ? "100%" : 0 }}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function ProfileSettings(): ReactElement {
  const user = useMe();
  const { mutate: updateMe, isPending, variables, error } = useUpdateMe();
  const { preference, setPreference } = useThemePreference();
  const { alertsOn, radiusMi, units } = { ...user, ...(isPending && variables) };

  return (
    <>
      <SectionHeader title="Settings" />
      <CardList>
        <ListRow
          title="Alerts"
          subtitle={alertsOn ? "When your bottles are spotted" : "You won't hear about sightings"}
          leading={<IconCircle icon={alertsOn ? "bell-outline" : "bell-off-outline"} />}
          trailing={
            <Switch
              accessible
              accessibilityLabel="Alerts"
              accessibilityState={{ checked: alertsOn }}
              value={alertsOn}
              onValueChange={(isOn) => updateMe({ alertsOn: isOn })}
            />
          }
        />
        <RadiusSlider radiusMi={radiusMi} onChange={(value) => updateMe({ radiusMi: value })} />
        <LinkRow
          href="/profile/home"
          icon="home-outline"
          title="Home location"
          subtitle={user.homeAreaName ?? undefined}
        />
      </CardList>
      <ErrorNotice message={error?.message} />
      <CardList>
        <ChoiceRow
          accessibilityLabel="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateMe({ units: value })}
        />
        <ChoiceRow
          accessibilityLabel="Theme"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  choiceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  choiceLabel: { minWidth: 72 },
});
