import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { PhotoImage } from "@/components/PhotoImage";
import type { SightingDetail } from "@/lib/api/generated";
import { getCoverBounds, getFrameAspectRatio } from "@/lib/photo-crop";
import { brand, MOTION_DURATION_MS, radius } from "@/theme/tokens";
import { getBoxStyle } from "./box-style";
import { PhotoFrame } from "./PhotoFrame";
import { PhotoPlaceholder } from "./PhotoPlaceholder";
import { PhotoViewer } from "./PhotoViewer";

interface SightingPhotoProps {
  sighting: Pick<SightingDetail, "photo" | "bottle">;
}

/** The photo, cropped around this sighting's bottle. A press opens the whole photo. */
export function SightingPhoto({ sighting: { photo, bottle } }: SightingPhotoProps): ReactNode {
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

  const frameAspectRatio = getFrameAspectRatio(photo);
  const markedPhoto = (
    <>
      <PhotoImage
        photoId={photo.id}
        size="full"
        // A photo that is decoded at its layout size blurs when the viewer zooms in.
        allowDownscaling={!isViewerVisible}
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
          style={getBoxStyle(photo.box)}
        >
          <View style={styles.boxOutline} />
        </Animated.View>
      )}
    </>
  );

  return (
    <>
      <PhotoFrame aspectRatio={frameAspectRatio} onExpand={() => setIsViewerVisible(true)}>
        <View style={getBoxStyle(getCoverBounds(photo, frameAspectRatio))}>{markedPhoto}</View>
      </PhotoFrame>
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
  boxOutline: {
    position: "absolute",
    // Keeps the outline clear of the text that the box encloses.
    inset: -6,
    borderWidth: 2.5,
    borderColor: brand.amber,
    borderRadius: radius.field,
    // The spread dims the rest of the photo.
    boxShadow: `0 0 0 800px ${brand.black}4D`,
  },
});
