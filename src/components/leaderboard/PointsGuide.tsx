import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FactList, type Fact } from "@/components/FactList";
import { GroupLabel } from "@/components/GroupLabel";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/use-me";
import { formatRadius } from "@/lib/format";
import { spacing } from "@/theme/tokens";

const BONUS_RADIUS_MI = 25;

export function PointsGuide(): ReactNode {
  const bonusRadius = formatRadius(BONUS_RADIUS_MI, useMe().units);
  const rules: Fact[] = [
    {
      icon: "camera-outline",
      title: "Photograph a shelf",
      text: "10 points for each bottle you report",
    },
    {
      icon: "flag-checkered",
      title: "Spot it first",
      text: `5 more for the first within ${bonusRadius}`,
    },
    { icon: "check", title: "Say if it's still there", text: "3 points a sighting" },
  ];

  return (
    <View style={styles.guide}>
      <GroupLabel>How to earn points</GroupLabel>
      <FactList facts={rules} />
      <Text variant="bodySmall" align="center">
        You can earn up to 200 points a day.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.md, paddingTop: spacing.md },
});
