import type { ReactElement } from "react";

import { DetailHeader } from "@/components/DetailHeader";
import { EmptyState } from "@/components/EmptyState";
import { CommunityRules } from "@/components/profile/CommunityRules";
import { Screen } from "@/components/Screen";

export default function CommunityRulesScreen(): ReactElement {
  return (
    <Screen isScrollable header={<DetailHeader title="Community rules" />}>
      <EmptyState
        title="Hunters helping hunters"
        message="Every sighting comes from a real person in a real store. These rules keep it that way."
      />
      <CommunityRules />
    </Screen>
  );
}
