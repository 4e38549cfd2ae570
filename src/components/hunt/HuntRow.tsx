import { router } from "expo-router";
import type { ReactNode } from "react";
import Animated, { FadeIn } from "react-native-reanimated";
import { Badge } from "@/components/Badge";
import { BottleRowCard } from "@/components/bottle/BottleRowCard";
import { FreshnessBadge } from "@/components/FreshnessBadge";
import { useFormatDistance } from "@/hooks/use-format-distance";
import { useNow } from "@/hooks/use-now";
import { useMe } from "@/hooks/use-me";
import type { HuntItem, HuntStatus } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";
import { formatRelativeTime, formatShortDate, formatShortPrice, joinDetails } from "@/lib/format";
import { getFreshness } from "@/lib/freshness";
import { MOTION_DURATION_MS } from "@/theme/tokens";
import { SwipeRow, type SwipeAction } from "./SwipeRow";

const TOGGLE_ACTIONS: Record<HuntStatus, Omit<SwipeAction, "onSelect">> = {
  hunting: { label: "Bagged", icon: "shopping-outline", color: "fresh" },
  bagged: { label: "Hunt again", icon: "target", color: "secondary" },
};

interface HuntRowProps {
  item: HuntItem;
  /** Fades the row in. Rows that scroll into view appear at once. */
  isEntering: boolean;
  onToggleBagged: () => Promise<void>;
  onDelete: () => Promise<void>;
  onEditMaxPrice: () => void;
}

function useRowText(item: HuntItem, now: Date): { subtitle: string; note: string } {
  const formatDistance = useFormatDistance();
  const { alertsOn } = useMe();

  if (item.status === "bagged") {
    return {
      subtitle: formatBottleFacts(item.bottle),
      note: formatShortDate(item.baggedAt ?? now.getTime()),
    };
  }
  if (!item.latestSighting) {
    return {
      subtitle: "Not spotted near you yet",
      note: alertsOn ? "We'll alert you" : "Alerts are off",
    };
  }
  const { store, distanceMeters, lastConfirmedAt } = item.latestSighting;
  return {
    subtitle: joinDetails([store.name, distanceMeters !== null && formatDistance(distanceMeters)]),
    note: formatRelativeTime(lastConfirmedAt, now),
  };
}

export function HuntRow({
  item,
  isEntering,
  onToggleBagged,
  onDelete,
  onEditMaxPrice,
}: HuntRowProps): ReactNode {
  const now = useNow();
  const rowText = useRowText(item, now);
  const isHunting = item.status === "hunting";
  const sighting = isHunting ? item.latestSighting : null;
  const statusLabel = isHunting ? "Hunting" : "Bagged";
  const accessibilityActions = [
    {
      name: "toggleBagged",
      label: isHunting ? "Mark Bagged" : "Hunt again",
      onSelect: onToggleBagged,
    },
    { name: "editMaxPrice", label: "Set maximum price", onSelect: onEditMaxPrice },
    { name: "delete", label: "Delete", onSelect: onDelete },
  ];

  return (
    <Animated.View entering={isEntering ? FadeIn.duration(MOTION_DURATION_MS) : undefined}>
      <SwipeRow
        rightwardAction={{ ...TOGGLE_ACTIONS[item.status], onSelect: onToggleBagged }}
        leftwardAction={{
          label: "Delete",
          icon: "trash-can-outline",
          color: "error",
          onSelect: onDelete,
        }}
      >
        {(isDragging) => (
          <BottleRowCard
            {...rowText}
            bottle={item.bottle}
            priceCents={sighting?.priceCents}
            priceNote={
              isHunting && item.maxPriceCents !== null
                ? `Max ${formatShortPrice(item.maxPriceCents)}`
                : undefined
            }
            badges={sighting && <FreshnessBadge lastConfirmedAt={sighting.lastConfirmedAt} />}
            status={<Badge kind={item.status} />}
            statusLabel={
              sighting
                ? `${getFreshness(sighting.lastConfirmedAt, now)}, ${statusLabel}`
                : statusLabel
            }
            onPress={() => {
              if (!isDragging()) router.push(`/bottles/${item.bottleId}`);
            }}
            onLongPress={() => {
              if (!isDragging()) onEditMaxPrice();
            }}
            accessibilityActions={accessibilityActions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              void accessibilityActions
                .find(({ name }) => name === nativeEvent.actionName)
                ?.onSelect()
            }
          />
        )}
      </SwipeRow>
    </Animated.View>
  );
}
