import { useState, type ReactElement } from "react";

import { HomeSetupForm } from "@/components/location/HomeSetupForm";
import { LocationExplanation } from "@/components/location/LocationExplanation";
import type { LocateResult } from "@/hooks/use-locate-device";

export default function LocationSetupScreen(): ReactElement {
  const [locateResult, setLocateResult] = useState<LocateResult | null>(null);

  if (!locateResult) return <LocationExplanation onContinue={setLocateResult} />;
  return <HomeSetupForm locateResult={locateResult} onBack={() => setLocateResult(null)} />;
}
