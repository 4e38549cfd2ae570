import { differenceInHours } from "date-fns/differenceInHours";
import type { ComponentProps, ReactNode } from "react";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { IconCircle } from "@/components/IconCircle";
import { useAdapters } from "@/contexts/adapters-context";
import { useConfirmSighting } from "@/hooks/use-confirmations";
import { useNow } from "@/hooks/use-now";
import { usePosition } from "@/hooks/use-position";
import type { ConfirmationKind, PointAward, Sighting } from "@/lib/api/generated";
import { PositionError } from "@/lib/position-error";
import { getThankYouMessage } from "@/lib/thank-you-message";
import { MOTION_DURATION_MS } from "@/theme/tokens";
import { ActionCard } from "./ActionCard";

export function StillThereCard({ sighting }: { sighting: Sighting }): ReactNode {
  const { id: sightingId, nextConfirmationAt } = sighting;
  const { settings, toast } = useAdapters();
  const { mutate: confirmSighting, isPending, variables, error } = useConfirmSighting();
  const { refreshPosition } = usePosition();
  const now = useNow();

  if (nextConfirmationAt !== null && new Date(nextConfirmationAt) > now) {
    const hourCount = differenceInHours(nextConfirmationAt, now, { roundingMethod: "round" });
    return (
      <ActionCard
        title="Thanks for checking"
        message={`You can check this one again ${hourCount > 1 ? `in ${hourCount} h` : "soon"}.`}
        leading={
          <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
            <IconCircle icon="check" tone="fresh" />
          </Animated.View>
        }
      />
    );
  }

  function handleSuccess(award: PointAward): void {
    toast.show(getThankYouMessage([award]));
    // The distances on screen may date from before the user reached the store.
    void refreshPosition();
  }

  function getButtonProps(kind: ConfirmationKind): Omit<ComponentProps<typeof Button>, "label"> {
    return {
      isLoading: isPending && variables.kind === kind,
      isDisabled: isPending && variables.kind !== kind,
      onPress: () => confirmSighting({ sightingId, kind }, { onSuccess: handleSuccess }),
    };
  }

  const settingsAction =
    error instanceof PositionError && error.isPermissionMissing
      ? { label: "Settings", onPress: () => void settings.open() }
      : undefined;

  return (
    <ActionCard
      title="Still there?"
      message="Tell other hunters from the shelf and earn 3 points."
      notices={<ErrorNotice message={error?.message} action={settingsAction} />}
    >
      <Button label="Confirm" variant="positive" icon="check" {...getButtonProps("still_there")} />
      <Button label="Mark gone" variant="outlined" {...getButtonProps("gone")} />
    </ActionCard>
  );
}
