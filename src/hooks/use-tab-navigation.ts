import { useNavigation } from "expo-router";
import type { NavigationProp, NavigatorScreenParams } from "expo-router/react-navigation";

type TabParameters = {
  "(report)": NavigatorScreenParams<{ report: { bottleId?: string } }>;
  "(search)": NavigatorScreenParams<{ search: { focus?: "true" } }>;
};

interface TabNavigation {
  openReport: (suggestedBottleId?: string) => void;
  openSearch: () => void;
  /** Also focuses the search field. */
  startSearch: () => void;
}

/**
 * Links to a tab's first screen. `router.navigate` has no `pop` option, so it would push a second
 * copy of that screen above any detail screen that is open in the tab.
 */
export function useTabNavigation(): TabNavigation {
  const { navigate } = useNavigation<NavigationProp<TabParameters>>();
  return {
    openReport: (bottleId) =>
      navigate("(report)", { screen: "report", params: { bottleId }, pop: true }),
    openSearch: () => navigate("(search)", { screen: "search", params: {}, pop: true }),
    startSearch: () =>
      navigate("(search)", { screen: "search", params: { focus: "true" }, pop: true }),
  };
}
