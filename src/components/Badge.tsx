import type { ReactNode } from "react";
import { Pill, type PillProps } from "./Pill";

const BADGES = {
  fresh: { tone: "fresh", icon: "check-circle", label: "Fresh" },
  aging: { tone: "aging", icon: "clock-outline", label: "Aging" },
  stale: { tone: "stale", icon: "help-circle-outline", label: "Stale" },
  gone: { tone: "stale", icon: "close-circle-outline", label: "Gone" },
  hidden: { tone: "stale", icon: "eye-off-outline", label: "Hidden" },
  rare: { tone: "rare", icon: "star-four-points", label: "Rare" },
  allocated: { tone: "rare", icon: "star-four-points", label: "Allocated" },
  hunting: { tone: "info", icon: "target", label: "Hunting" },
  bagged: { tone: "stale", icon: "shopping-outline", label: "Bagged" },
  newArrival: { tone: "info", icon: "truck-outline", label: "New arrival" },
  goodPrice: { tone: "fresh", icon: "trending-down", label: "Good price" },
} satisfies Record<string, PillProps>;

interface BadgeProps {
  kind: keyof typeof BADGES;
  label?: string;
}

export function Badge({ kind, label = BADGES[kind].label }: BadgeProps): ReactNode {
  return <Pill {...BADGES[kind]} label={label} />;
}
