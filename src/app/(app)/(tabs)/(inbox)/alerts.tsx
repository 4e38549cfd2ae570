import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AlertCard } from "@/components/alert/AlertCard";
import { AlertSettingsNotice } from "@/components/alert/AlertSettingsNotice";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GroupLabel } from "@/components/GroupLabel";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useAdapters } from "@/contexts/adapters-context";
import { useAlerts, useMarkAlertsRead, useUnreadAlertCount } from "@/hooks/use-alerts";
import { useMe } from "@/hooks/use-me";
import { useNow } from "@/hooks/use-now";
import { useNotificationPermission } from "@/hooks/use-permissions";
import { useTabNavigation } from "@/hooks/use-tab-navigation";
import { insertDayLabels, type AlertListRow } from "@/lib/alert-list";
import { formatRadius } from "@/lib/format";
import { getPageItems } from "@/lib/paging";
import { MIN_TOUCH_TARGET, spacing } from "@/theme/tokens";

export default function AlertsScreen(): ReactNode {
  const { startSearch } = useTabNavigation();
  const { toast } = useAdapters();
  const { alertsOn, radiusMi, units } = useMe();
  const { status: permissionStatus = "granted" } = useNotificationPermission();
  const query = useAlerts();
  const unreadCount = useUnreadAlertCount();
  const { mutate: markRead } = useMarkAlertsRead();
  const rows = insertDayLabels(getPageItems(query.data), useNow());
  const radius = formatRadius(radiusMi, units);

  function markAllRead(): void {
    markRead({}, { onError: (error) => toast.show(error.message) });
  }

  function renderRow(row: AlertListRow, index: number): ReactNode {
    if ("sighting" in row) return <AlertCard alert={row} />;
    return (
      <View style={styles.dayRow}>
        <View style={styles.dayLabel}>
          <GroupLabel>{row.dayLabel}</GroupLabel>
        </View>
        {index === 0 && unreadCount > 0 && (
          <Button label="Mark all read" variant="text" isCompact onPress={markAllRead} />
        )}
      </View>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Alerts"
          subtitle={unreadCount > 0 ? `${unreadCount} unread` : `Your bottles within ${radius}`}
        />
      }
    >
      <PagedList
        query={query}
        items={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ("sighting" in row ? "alert" : "day")}
        header={
          (!alertsOn || permissionStatus !== "granted") && (
            <AlertSettingsNotice setting={alertsOn ? "notifications" : "alerts"} />
          )
        }
        empty={
          <EmptyState
            title="No alerts yet"
            message={`When a bottle you're hunting is spotted within ${radius}, it shows up here.`}
            action={{ label: "Add a bottle", icon: "plus", onPress: startSearch }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The row has the button's height even without it, so that Mark all read moves nothing.
  dayRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dayLabel: { paddingBottom: spacing.sm },
});
