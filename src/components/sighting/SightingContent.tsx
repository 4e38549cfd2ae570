import type { ReactNode } from "react";
import { StoreCard } from "@/components/store/StoreCard";
import type { SightingDetail } from "@/lib/api/generated";
import { ConfirmationHistory } from "./ConfirmationHistory";
import { GoneCard } from "./GoneCard";
import { OwnReportCard } from "./OwnReportCard";
import { SightingPhoto } from "./SightingPhoto";
import { SightingSummary } from "./SightingSummary";
import { StatusNotice } from "./StatusNotice";
import { StillThereCard } from "./StillThereCard";

export function SightingContent({ sighting }: { sighting: SightingDetail }): ReactNode {
  const { store, status, isOwn } = sighting;
  return (
    <>
      <SightingPhoto sighting={sighting} />
      <SightingSummary sighting={sighting} />
      <StatusNotice sighting={sighting} />
      <StoreCard store={store} />
      {status === "gone" && <GoneCard sighting={sighting} />}
      {status === "active" && !isOwn && <StillThereCard sighting={sighting} />}
      {status !== "hidden" && isOwn && <OwnReportCard sighting={sighting} />}
      <ConfirmationHistory confirmations={sighting.confirmations} />
    </>
  );
}
