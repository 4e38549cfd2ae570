import type { ReactElement } from "react";

import { FactList, type Fact } from "@/components/FactList";

const RULES: Fact[] = [
  {
    icon: "camera-outline",
    title: "Report what you see",
    text: "Your own photos of real shelves, with the price on the tag.",
  },
  {
    icon: "glass-tulip",
    title: "Bottles are for enjoying",
    text: "No reselling, listings or contact details.",
  },
  {
    icon: "hand-heart-outline",
    title: "Keep it decent",
    text: "No people in photos, and nothing offensive in photos, names or handles.",
  },
  {
    icon: "flag-outline",
    title: "Flag what's wrong",
    text: "Moderators hide bad reports and suspend hunters who break these rules.",
  },
];

export function CommunityRules(): ReactElement {
  return <FactList facts={RULES} />;
}
