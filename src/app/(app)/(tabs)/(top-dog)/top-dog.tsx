import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import { EmptyState } from "@/components/EmptyState";
import { LeaderboardRow } from "@/components/leaderboard/LeaderboardRow";
import { LeaderboardSkeleton } from "@/components/leaderboard/LeaderboardSkeleton";
import { OWN_RANK_BAR_OVERLAP, OwnRankBar } from "@/components/leaderboard/OwnRankBar";
import { Podium, PODIUM_ENTRY_COUNT } from "@/components/leaderboard/Podium";
import { PointsGuide } from "@/components/leaderboard/PointsGuide";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TabHeader } from "@/components/TabHeader";
import { useLeaderboard } from "@/hooks/use-leaderboard";
import { useNow } from "@/hooks/use-now";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import { formatPeriodEnd, type LeaderboardPeriod, type LeaderboardScope } from "@/lib/leaderboard";
import { getPageItems } from "@/lib/paging";
import { spacing } from "@/theme/tokens";

const PERIOD_OPTIONS: { value: LeaderboardPeriod; label: string }[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "all", label: "All-time" },
];

const SCOPE_OPTIONS: { value: LeaderboardScope; label: string }[] = [
  { value: "nearby", label: "Nearby" },
  { value: "all", label: "All" },
];

export default function TopDogScreen(): ReactNode {
  const [period, setPeriod] = useState<LeaderboardPeriod>("week");
  const [scope, setScope] = useState<LeaderboardScope>("nearby");
  const { openReport } = useTabNavigation();
  const now = useNow();
  const query = useLeaderboard(period, scope);
  const firstPage = query.data?.pages[0];
  const entries = getPageItems(query.data);
  const rows = entries.slice(PODIUM_ENTRY_COUNT);

  function getSubtitle(): string {
    if (period === "all") return "Every point ever earned";
    if (!firstPage?.periodEndsAt) return `This ${period}`;
    return formatPeriodEnd(period, firstPage.periodEndsAt, now);
  }

  return (
    <Screen header={<TabHeader title="Top Dog" subtitle={getSubtitle()} />}>
      <PagedList
        query={query}
        items={rows}
        // A blocked user's entry has no userId, and ties share a rank.
        keyExtractor={(_, index) => String(index)}
        renderItem={(entry, index) => (
          <LeaderboardRow entry={entry} isFirst={index === 0} isLast={index === rows.length - 1} />
        )}
        gap={0}
        bottomPadding={OWN_RANK_BAR_OVERLAP + spacing.lg}
        header={
          <View style={styles.header}>
            <SegmentedControl
              accessibilityLabel="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
            <ChipRow
              accessibilityLabel="Hunters"
              layout="wrap"
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
            />
            {entries.length > 0 && <Podium entries={entries} />}
          </View>
        }
        skeleton={<LeaderboardSkeleton />}
        empty={
          entries.length === 0 && (
            <EmptyState
              title="No top dog yet"
              message={`Nobody${scope === "nearby" ? " near you" : ""} has points yet. One report takes the lead.`}
              action={{ label: "Report a find", icon: "camera", onPress: openReport }}
            />
          )
        }
        footer={firstPage && !query.hasNextPage && <PointsGuide />}
      />
      {firstPage && <OwnRankBar leaderboard={firstPage} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
