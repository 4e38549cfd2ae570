import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";

export default function HuntScreen(): ReactNode {
  return <Screen header={<TabHeader title="Your hunt" />}>{null}</Screen>;
}
