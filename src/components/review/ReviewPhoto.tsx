import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoFrame } from "@/components/sighting/PhotoFrame";
import { PhotoViewer } from "@/components/sighting/PhotoViewer";
import { useIsShort } from "@/hooks/use-is-short";
import type { ReviewRow } from "@/lib/review/rows";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { brand } from "@/theme/tokens";
import { MarkedPhoto } from "./MarkedPhoto";
import { ScanLine } from "./ScanLine";

/** A taller photo is shown whole over a blurred copy, so that the first card stays in view. */
const MIN_FRAME_ASPECT_RATIO = 1.15;
const SHORT_SCREEN_MIN_FRAME_ASPECT_RATIO = 1.8;
const BACKDROP_BLUR_RADIUS = 24;

interface ReviewPhotoProps {
  photo: QueueItem;
  rows: ReviewRow[];
  isReading: boolean;
}

export function ReviewPhoto({ photo, rows, isReading }: ReviewPhotoProps): ReactNode {
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const [loadedSize, setLoadedSize] = useState({ width: 1, height: 1 });
  const { width, height } = photo.analysis ?? loadedSize;
  const aspectRatio = width / height;
  const minAspectRatio = useIsShort()
    ? SHORT_SCREEN_MIN_FRAME_ASPECT_RATIO
    : MIN_FRAME_ASPECT_RATIO;

  return (
    <>
      <PhotoFrame
        aspectRatio={Math.max(aspectRatio, minAspectRatio)}
        onExpand={() => setIsViewerVisible(true)}
      >
        <View style={styles.backdrop}>
          <Image
            source={photo.photoUri}
            accessibilityLabel=""
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={styles.blurredPhoto}
          />
          <View style={{ height: "100%", aspectRatio }}>
            <MarkedPhoto
              source={photo.photoUri}
              rows={rows}
              onLoad={({ source }) => setLoadedSize(source)}
            />
          </View>
        </View>
        {isReading && <ScanLine />}
      </PhotoFrame>
      <PhotoViewer
        isVisible={isViewerVisible}
        title="Your photo"
        aspectRatio={aspectRatio}
        onDismiss={() => setIsViewerVisible(false)}
      >
        <MarkedPhoto source={photo.photoUri} rows={rows} allowDownscaling={false} />
      </PhotoViewer>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    backgroundColor: brand.navyDeep,
  },
  blurredPhoto: { position: "absolute", inset: -BACKDROP_BLUR_RADIUS, opacity: 0.55 },
});
