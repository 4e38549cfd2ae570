import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Icon } from "@/components/Icon";
import { PhotoImage } from "@/components/PhotoImage";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Box, SightingDetail } from "@/lib/api/generated";
import { getCoverBounds } from "@/lib/photo-crop";
import { brand, MOTION_DURATION_MS, PRESSED_OPACITY, radius, spacing } from "@/theme/tokens";
import { PhotoPlaceholder } from "./PhotoPlaceholder";
import { PhotoViewer } from "./PhotoViewer";

const FRAME_ASPECT_RATIO = 16 / 9;

function getBoxStyle([x = 0, y = 0, width = 0, height = 0]: Box): ViewStyle {
  return {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

interface SightingPhotoProps {
  sighting: Pick<SightingDetail, "photo" | "bottle">;
}

/** The photo, cropped around this sighting's bottle. A press opens the whole photo. */
export function SightingPhoto({ sighting: { photo, bottle } }: SightingPhotoProps): ReactNode {
  const { colors } = useAppTheme();
  const [loadStatus, setLoadStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  if (!photo) return <PhotoPlaceholder bottle={bottle} message="No photo to show" />;
  if (loadStatus === "failed") {
    return (
      <PhotoPlaceholder
        bottle={bottle}
        message="The photo didn't load"
        onRetry={() => setLoadStatus("loading")}
      />
    );
  }

  const markedPhoto = (
    <>
      <PhotoImage
        photoId={photo.id}
        size="full"
        accessibilityLabel={`Photo of ${bottle.name}`}
        onLoad={() => setLoadStatus("loaded")}
        onError={() => setLoadStatus("failed")}
        style={StyleSheet.absoluteFill}
      />
      {loadStatus === "loaded" && photo.mode === "shelf" && photo.box && (
        <Animated.View
          role="img"
          aria-label={`Box around ${bottle.name}`}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[styles.box, getBoxStyle(photo.box)]}
        />
      )}
    </>
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label="View the photo full screen"
        onPress={() => setIsViewerVisible(true)}
        style={({ pressed }) => [
          styles.frame,
          { backgroundColor: colors.surfaceVariant },
          pressed && { opacity: PRESSED_OPACITY },
        ]}
      >
        <View style={getBoxStyle(getCoverBounds(photo, FRAME_ASPECT_RATIO))}>{markedPhoto}</View>
        <View style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
          <Icon name="arrow-expand" size={16} />
        </View>
      </Pressable>
      <PhotoViewer
        isVisible={isViewerVisible}
        title={bottle.name}
        aspectRatio={photo.width / photo.height}
        onDismiss={() => setIsViewerVisible(false)}
      >
        {markedPhoto}
      </PhotoViewer>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: FRAME_ASPECT_RATIO, borderRadius: radius.card, overflow: "hidden" },
  box: {
    borderWidth: 2,
    borderColor: brand.amber,
    borderRadius: spacing.sm,
    boxShadow: `0 0 0 1px ${brand.navyDeep}99`,
  },
  expandIcon: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radius.full,
    opacity: 0.9,
  },
});
