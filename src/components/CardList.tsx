import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import { Card } from "./Card";

/** One card with a divider between its children. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.outlineVariant };
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && dividerStyle}>{child}</View>
      ))}
    </Card>
  );
}
