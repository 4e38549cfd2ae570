import type { ReactElement } from "react";

import { CardList } from "@/components/CardList";
import { DetailHeader } from "@/components/DetailHeader";
import { OfflineBanner } from "@/components/OfflineBanner";
import { AccountActions } from "@/components/profile/AccountActions";
import { LinkRow } from "@/components/profile/LinkRow";
import { ProfileCard } from "@/components/profile/ProfileCard";
import { ProfileSettings } from "@/components/profile/ProfileSettings";
import { RecentReports } from "@/components/profile/RecentReports";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useMe, useOwnSightings, useRefreshMe } from "@/hooks/use-me";
import { formatCount } from "@/lib/format";

export default function ProfileScreen(): ReactElement {
  const { role } = useMe();
  const refreshMe = useRefreshMe();
  const { dataUpdatedAt } = useOwnSightings();
  const queuedPhotoCount = useUploadQueue().items.length;

  return (
    <Screen isScrollable header={<DetailHeader title="Profile" />} onRefresh={refreshMe}>
      <OfflineBanner updatedAtMs={dataUpdatedAt} />
      <ProfileCard />
      <CardList>
        {role === "moderator" && (
          <LinkRow
            href="/moderation"
            icon="shield-check-outline"
            tone="rare"
            title="Moderation"
            subtitle="Flagged sightings and duplicate bottles"
          />
        )}
        <LinkRow
          href="/queue"
          icon="cloud-upload-outline"
          title="Upload queue"
          subtitle={
            queuedPhotoCount > 0
              ? `${formatCount(queuedPhotoCount, "photo")} waiting`
              : "No photos waiting"
          }
        />
      </CardList>
      <RecentReports />
      <ProfileSettings />
      <SectionHeader title="Safety and privacy" />
      <CardList>
        <LinkRow href="/profile/blocked" icon="account-cancel-outline" title="Blocked hunters" />
        <LinkRow href="/profile/rules" icon="book-open-outline" title="Community rules" />
        <LinkRow href="/profile/privacy" icon="shield-lock-outline" title="Your data" />
      </CardList>
      <SectionHeader title="Account" />
      <AccountActions />
      <Text variant="bodySmall" align="center">
        ZIP codes from GeoNames (CC BY 4.0). Stores may include data © OpenStreetMap contributors.
      </Text>
    </Screen>
  );
}
