import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { getBoxStyle } from "@/components/sighting/box-style";
import { PhotoViewer } from "@/components/sighting/PhotoViewer";
import { getCropBounds } from "@/lib/review/boxes";
import type { ReviewRow } from "@/lib/review/rows";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { PRESSED_OPACITY } from "@/theme/tokens";
import { BoxNumber } from "./BoxNumber";
import { MarkedPhoto } from "./MarkedPhoto";
import { CROP_SIZE, PhotoCrop } from "./PhotoCrop";

/** Leaves enough room around a label to show the price tag under it. */
const CLOSE_UP_FRAME = { aspectRatio: 3 / 5, boxWidthRatio: 0.25 };

interface ItemThumbnailProps {
  photo: QueueItem;
  row: ReviewRow;
}

/** The item's numbered crop, which opens a close-up, or an illustration for an added bottle. */
export function ItemThumbnail({
  photo: { analysis, photoUri },
  row,
}: ItemThumbnailProps): ReactNode {
  const [isCloseUpVisible, setIsCloseUpVisible] = useState(false);
  const { item, detection, needsAttention } = row;
  if (!detection || !analysis) {
    return item.bottle && <BottleThumbnail bottle={item.bottle} {...CROP_SIZE} />;
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Show bottle ${detection.number} in the photo`}
        onPress={() => setIsCloseUpVisible(true)}
        style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
      >
        <PhotoCrop uri={photoUri} photoSize={analysis} box={detection.box} />
        <BoxNumber number={detection.number} needsAttention={needsAttention} placement="inside" />
      </Pressable>
      <PhotoViewer
        isVisible={isCloseUpVisible}
        title={`Bottle ${detection.number}`}
        aspectRatio={CLOSE_UP_FRAME.aspectRatio}
        onDismiss={() => setIsCloseUpVisible(false)}
      >
        <View style={styles.closeUp}>
          <View style={getBoxStyle(getCropBounds(analysis, detection.box, CLOSE_UP_FRAME))}>
            <MarkedPhoto source={photoUri} rows={[row]} allowDownscaling={false} />
          </View>
        </View>
      </PhotoViewer>
    </>
  );
}

const styles = StyleSheet.create({
  closeUp: { flex: 1, overflow: "hidden" },
});
