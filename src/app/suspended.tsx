import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { AccountActions } from "@/components/profile/AccountActions";
import { CommunityRules } from "@/components/profile/CommunityRules";
import { Screen } from "@/components/Screen";
import { UploadQueueProvider } from "@/contexts/upload-queue-context";
import { useMe, useMeSync, useRefreshMe } from "@/hooks/use-me";

export default function SuspendedScreen(): ReactElement {
  const user = useMe();
  const refreshMe = useRefreshMe();
  useMeSync();

  return (
    <Screen isScrollable hasBottomInset onRefresh={refreshMe}>
      <EmptyState
        icon="account-lock-outline"
        tone="error"
        title="Your account is suspended"
        message={`A moderator suspended @${user.handle} for breaking the community rules.`}
      />
      <CommunityRules />
      <UploadQueueProvider userId={user.id}>
        <AccountActions />
      </UploadQueueProvider>
    </Screen>
  );
}
