import type { ReactNode } from "react";
import { useMe } from "@/hooks/use-me";
import { useOrigin } from "@/hooks/use-origin";
import { formatRadius, joinDetails } from "@/lib/format";
import { TabHeader } from "./TabHeader";

/** A tab header that names the area that "nearby" covers. */
export function NearbyTabHeader({ title }: { title: string }): ReactNode {
  const user = useMe();
  const origin = useOrigin();
  const isHome = origin.lat === user.homeLat && origin.lng === user.homeLng;
  const areaName = (isHome ? user.homeAreaName : user.lastAreaName) ?? "Near you";
  const subtitle = joinDetails([areaName, `within ${formatRadius(user.radiusMi, user.units)}`]);
  return <TabHeader title={title} subtitle={subtitle} subtitleIcon="map-marker" />;
}
