import { router } from "expo-router";
import type { ReactElement } from "react";

import { MessageScreen } from "@/components/MessageScreen";

export default function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      title="This trail has gone cold"
      message="That link doesn't lead anywhere in Bluetick."
      action={{ label: "Back to your hunt", onPress: () => router.dismissTo("/") }}
    />
  );
}
