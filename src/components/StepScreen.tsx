import { useEffect, type ReactElement, type ReactNode } from "react";
import { BackHandler, Platform } from "react-native";

import { useIsShort } from "@/hooks/use-is-short";

import { DetailHeader } from "./DetailHeader";
import { Screen } from "./Screen";

interface StepScreenProps {
  onBack: () => void;
  /** Omitted on a short screen, where the keyboard would cover the form. */
  illustration?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A set-up step. Steps have no navigation history, so Android's back button calls `onBack` too. */
export function StepScreen({
  onBack,
  illustration,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const isShort = useIsShort();

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen isScrollable hasBottomInset header={<DetailHeader onBack={onBack} />} footer={footer}>
      {!isShort && illustration}
      {children}
    </Screen>
  );
}
