import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";
import { DetailHeader } from "@/components/DetailHeader";
import { FullScreenModal } from "@/components/FullScreenModal";
import { Text } from "@/components/Text";
import { darkTheme } from "@/theme/themes";
import { brand, spacing } from "@/theme/tokens";

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  isVisible: boolean;
  title: string;
  aspectRatio: number;
  onDismiss: () => void;
  /** The photo and its overlays, in a parent that has `aspectRatio`. */
  children: ReactNode;
}

/** A full-screen photo that zooms by pinch and double tap. It is dark in both themes. */
export function PhotoViewer({
  isVisible,
  title,
  aspectRatio,
  onDismiss,
  children,
}: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });

  return (
    <FullScreenModal isVisible={isVisible} accessibilityLabel="Photo" onRequestClose={onDismiss}>
      <StatusBar style="light" />
      <ThemeProvider theme={darkTheme}>
        {/* On Android, a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <DetailHeader title={title} backIcon="close" onBack={onDismiss} />
          <View
            style={styles.viewport}
            onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
          >
            <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
              <View style={fitContainer(aspectRatio, viewportSize)}>{children}</View>
            </ResumableZoom>
          </View>
          <Text variant="bodySmall" align="center" style={styles.hint}>
            Pinch or double-tap to zoom
          </Text>
        </GestureHandlerRootView>
      </ThemeProvider>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brand.black },
  viewport: { flex: 1, overflow: "hidden" },
  hint: { padding: spacing.lg },
});
