import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

interface ActionCardProps {
  title: string;
  message: string;
  leading?: ReactNode;
  /** Shown above the buttons. */
  notices?: ReactNode;
  /** Buttons. They share a row equally, and stack when it is too narrow. */
  children?: ReactNode;
}

export function ActionCard({
  title,
  message,
  leading,
  notices,
  children,
}: ActionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {leading}
        <View style={styles.text}>
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          <Text variant="bodySmall">{message}</Text>
        </View>
      </View>
      {notices}
      {children ? (
        <View style={styles.buttons}>
          {Children.map(children, (button) => (
            <View style={styles.button}>{button}</View>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "47%" },
});
