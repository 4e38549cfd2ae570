import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { getBoxStyle } from "@/components/sighting/box-style";
import { PhotoFrame } from "@/components/sighting/PhotoFrame";
import { PhotoViewer } from "@/components/sighting/PhotoViewer";
import type { PhotoMode } from "@/lib/api/generated";
import type { ReviewRow } from "@/lib/review/rows";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { brand, MOTION_DURATION_MS, spacing } from "@/theme/tokens";
import { BoxNumber } from "./BoxNumber";
import { ScanLine } from "./ScanLine";

/** A taller photo is shown whole over a blurred copy, so that the first card stays in view. */
const MIN_FRAME_ASPECT_RATIOS: Record<PhotoMode, number> = { single: 5 / 4, shelf: 1.1 };
const BACKDROP_BLUR_RADIUS = 24;
const BOX_STAGGER_MS = 50;

function NumberedBox({ row }: { row: ReviewRow }): ReactNode {
  const { detection, needsAttention } = row;
  if (!detection) return null;
  return (
    <Animated.View
      role="img"
      aria-label={`Box ${detection.number}`}
      entering={ZoomIn.duration(MOTION_DURATION_MS).delay(detection.number * BOX_STAGGER_MS)}
      style={[styles.box, needsAttention && styles.markedBox, getBoxStyle(detection.box)]}
    >
      <BoxNumber number={detection.number} needsAttention={needsAttention} />
    </Animated.View>
  );
}

interface ReviewPhotoProps {
  photo: QueueItem;
  rows: ReviewRow[];
  isReading: boolean;
  /** The rows whose boxes the full-screen viewer shows. Null hides the viewer. */
  expandedRows: ReviewRow[] | null;
  onExpand: (rows: ReviewRow[] | null) => void;
}

export function ReviewPhoto({
  photo,
  rows,
  isReading,
  expandedRows,
  onExpand,
}: ReviewPhotoProps): ReactNode {
  const minFrameAspectRatio = MIN_FRAME_ASPECT_RATIOS[photo.mode];
  const [loadedSize, setLoadedSize] = useState({ width: minFrameAspectRatio, height: 1 });
  const { width, height } = photo.analysis ?? loadedSize;
  const aspectRatio = width / height;

  return (
    <>
      <PhotoFrame
        aspectRatio={Math.max(aspectRatio, minFrameAspectRatio)}
        onExpand={() => onExpand(rows)}
      >
        <View style={styles.backdrop}>
          <Image
            source={photo.photoUri}
            alt=""
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={styles.blurredPhoto}
          />
          <View style={{ height: "100%", aspectRatio }}>
            <Image
              source={photo.photoUri}
              alt="Your photo"
              onLoad={({ source }) => setLoadedSize(source)}
              style={StyleSheet.absoluteFill}
            />
            {rows.map((row) => (
              <NumberedBox key={row.item.id} row={row} />
            ))}
          </View>
        </View>
        {isReading && <ScanLine />}
      </PhotoFrame>
      <PhotoViewer
        isVisible={expandedRows !== null}
        title="Your photo"
        aspectRatio={aspectRatio}
        onDismiss={() => onExpand(null)}
      >
        <Image
          source={photo.photoUri}
          alt="Your photo"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
        {expandedRows?.map((row) => (
          <NumberedBox key={row.item.id} row={row} />
        ))}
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
  box: {
    borderWidth: 2,
    borderColor: `${brand.white}D9`,
    borderRadius: spacing.sm,
    boxShadow: `0 0 0 1px ${brand.navyDeep}66`,
  },
  markedBox: { zIndex: 1, borderColor: brand.amber },
});
