import { StatusBar } from "expo-status-bar";
import { useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { radius, spacing } from "@/theme/tokens";

import { WelcomeHero } from "./WelcomeHero";

/** The brand artwork, with `children` on a sheet that stays above the keyboard. */
export function WelcomeLayout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const background = { backgroundColor: colors.background };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, background]}>
      <StatusBar style="light" />
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={() => scrollViewRef.current?.scrollToEnd()}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      >
        <WelcomeHero />
        <View style={[styles.sheet, background, { paddingBottom: spacing.lg + insets.bottom }]}>
          {children}
          <Text variant="bodySmall" align="center">
            {"Bluetick doesn't sell alcohol. Bottles are for enjoying."}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
