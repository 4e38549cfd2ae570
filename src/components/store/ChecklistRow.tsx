import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Badge } from "@/components/Badge";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { useNow } from "@/hooks/use-now";
import type { ChecklistAnswer } from "@/hooks/use-store-checklist";
import type { ConfirmationKind, Sighting } from "@/lib/api/generated";
import { formatCount, formatPrice, formatRelativeTime, joinDetails } from "@/lib/format";
import { MIN_TOUCH_TARGET, MOTION_DURATION_MS, spacing } from "@/theme/tokens";

const ANSWER_STYLES = {
  gone: { label: "Gone", icon: "close", tone: "stale" },
  still_there: { label: "Still there", icon: "check", tone: "fresh" },
} as const;

interface ChecklistRowProps {
  sighting: Sighting;
  answer: ChecklistAnswer | undefined;
  onAnswer: (kind: ConfirmationKind) => void;
}

function AnswerControls({ sighting, answer, onAnswer }: ChecklistRowProps): ReactNode {
  if (answer && answer.pointsEarned !== null) {
    return (
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)} style={styles.result}>
        <Pill {...ANSWER_STYLES[answer.kind]} />
        {answer.pointsEarned > 0 && (
          <Text variant="labelSmall" color="onSurfaceVariant">
            +{formatCount(answer.pointsEarned, "point")}
          </Text>
        )}
      </Animated.View>
    );
  }
  if (sighting.isOwn) return <Pill tone="info" label="Your report" />;
  if (sighting.nextConfirmationAt) return <Pill tone="stale" icon="check" label="Checked" />;

  function renderButton(kind: ConfirmationKind, accessibilityLabel: string): ReactNode {
    return (
      <IconButton
        icon={ANSWER_STYLES[kind].icon}
        tone={ANSWER_STYLES[kind].tone}
        accessibilityLabel={accessibilityLabel}
        isLoading={answer?.kind === kind}
        isDisabled={answer !== undefined}
        onPress={() => onAnswer(kind)}
      />
    );
  }

  return (
    <>
      {renderButton("gone", `Mark ${sighting.bottle.name} gone`)}
      {renderButton("still_there", `Confirm ${sighting.bottle.name}`)}
    </>
  );
}

export function ChecklistRow(props: ChecklistRowProps): ReactNode {
  const { id, bottle, priceCents, lastConfirmedAt, isHunted } = props.sighting;
  const now = useNow();
  return (
    <ListRow
      title={bottle.name}
      subtitle={joinDetails([
        priceCents !== null && formatPrice(priceCents),
        formatRelativeTime(lastConfirmedAt, now),
      ])}
      leading={<BottleThumbnail bottle={bottle} width={40} height={52} />}
      trailing={
        <View style={styles.controls}>
          <AnswerControls {...props} />
        </View>
      }
      onPress={() => router.push(`/sightings/${id}`)}
    >
      {isHunted && <Badge kind="hunting" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // A constant width keeps an answer from rewrapping the name and moving the rows below.
  controls: {
    width: 2 * MIN_TOUCH_TARGET + spacing.sm,
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  result: { flexShrink: 1, alignItems: "center", gap: 2 },
});
