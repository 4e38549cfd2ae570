import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Badge } from "@/components/Badge";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useNow } from "@/hooks/use-now";
import type { ChecklistAnswer } from "@/hooks/use-store-checklist";
import type { ConfirmationKind, Sighting } from "@/lib/api/generated";
import { formatCount, formatPrice, formatRelativeTime, joinDetails } from "@/lib/format";
import { MIN_TOUCH_TARGET, MOTION_DURATION_MS, spacing } from "@/theme/tokens";

/** The same before and after an answer, so that the name does not rewrap and move later rows. */
const CONTROLS_WIDTH = 2 * MIN_TOUCH_TARGET + spacing.sm;
const MAX_CONTROLS_SCALE = 1.4;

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
  if (answer?.status === "saved") {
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
  if (sighting.nextConfirmationAt || answer?.status === "closed") {
    return <Pill tone="stale" icon="check" label="Checked" />;
  }

  function renderButton(kind: ConfirmationKind, accessibilityLabel: string): ReactNode {
    return (
      <IconButton
        icon={ANSWER_STYLES[kind].icon}
        tone={ANSWER_STYLES[kind].tone}
        accessibilityLabel={accessibilityLabel}
        isLoading={answer?.status === "pending" && answer.kind === kind}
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
  const { fontScale } = useWindowDimensions();
  const controlsScale = Math.min(Math.max(fontScale, 1), MAX_CONTROLS_SCALE);
  const isNarrow = useIsNarrow();
  const now = useNow();
  return (
    <ListRow
      title={bottle.name}
      subtitle={joinDetails([
        priceCents !== null && formatPrice(priceCents),
        formatRelativeTime(lastConfirmedAt, now),
      ])}
      leading={!isNarrow && <BottleThumbnail bottle={bottle} width={40} height={52} />}
      trailing={
        <View style={[styles.controls, { width: CONTROLS_WIDTH * controlsScale }]}>
          <AnswerControls {...props} />
        </View>
      }
      onPress={() => router.push(`/sightings/${id}`)}
    >
      {isHunted && (
        <View style={styles.badge}>
          <Badge kind="hunting" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.sm,
  },
  badge: { paddingTop: 2 },
  result: { flexShrink: 1, alignItems: "center", gap: 2 },
});
