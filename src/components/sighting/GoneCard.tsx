import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { IconCircle } from "@/components/IconCircle";
import type { Sighting } from "@/lib/api/generated";
import { formatShortDate } from "@/lib/format";
import { ActionCard } from "./ActionCard";

export function GoneCard({ sighting }: { sighting: Sighting }): ReactNode {
  const { bottleId, goneCount, lastConfirmedAt } = sighting;
  const message =
    goneCount > 1
      ? `${goneCount} hunters looked and didn't find it.`
      : `Nobody has seen it since ${formatShortDate(lastConfirmedAt)}.`;

  return (
    <ActionCard
      title="This one's gone"
      message={message}
      leading={<IconCircle icon="close" tone="stale" />}
    >
      <Button
        label="Find it elsewhere"
        variant="tonal"
        icon="magnify"
        onPress={() => router.push(`/bottles/${bottleId}`)}
      />
    </ActionCard>
  );
}
