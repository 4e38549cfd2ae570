import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useIsOnline } from "@/hooks/use-is-online";
import { OfflineBanner } from "./OfflineBanner";
import { RetryNotice } from "./RetryNotice";

interface StaleDataNoticeProps {
  query: UseQueryResult & { isFetchNextPageError?: boolean };
  errorMessage: string;
  style?: StyleProp<ViewStyle>;
}

/** Says why cached data is on screen: the device is offline, or the refetch of `query` failed. */
export function StaleDataNotice({ query, errorMessage, style }: StaleDataNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const hasRefetchFailed = query.isError && !query.isFetchNextPageError;
  if (isOnline && !hasRefetchFailed) return null;

  return (
    <View style={style}>
      {isOnline ? (
        <RetryNotice message={errorMessage} onRetry={() => void query.refetch()} />
      ) : (
        <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      )}
    </View>
  );
}
