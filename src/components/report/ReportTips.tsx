import type { ReactNode } from "react";
import { FactList, type Fact } from "@/components/FactList";
import { SectionHeader } from "@/components/SectionHeader";

const TIPS: Fact[] = [
  {
    icon: "trophy-outline",
    title: "10 points a bottle",
    text: "And 5 more if it's the first one around.",
  },
  {
    icon: "cloud-upload-outline",
    title: "No signal? Take it anyway",
    text: "Your photo is saved and sent later.",
  },
];

export function ReportTips(): ReactNode {
  return (
    <>
      <SectionHeader title="Good to know" />
      <FactList facts={TIPS} />
    </>
  );
}
