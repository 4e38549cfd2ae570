import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import type { ReviewRow } from "@/lib/review/rows";
import type { QueueItem } from "@/lib/upload-queue/queue-item";
import { PRESSED_OPACITY } from "@/theme/tokens";
import { BoxNumber } from "./BoxNumber";
import { CROP_SIZE, PhotoCrop } from "./PhotoCrop";

interface ItemThumbnailProps {
  photo: QueueItem;
  row: ReviewRow;
  onPress: () => void;
}

/** The item's numbered crop, or an illustration if the user added the bottle. */
export function ItemThumbnail({ photo, row, onPress }: ItemThumbnailProps): ReactNode {
  const { item, detection, needsAttention } = row;
  if (!detection || !photo.analysis) {
    return item.bottle && <BottleThumbnail bottle={item.bottle} {...CROP_SIZE} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={`Show bottle ${detection.number} in the photo`}
      onPress={onPress}
      style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
    >
      <PhotoCrop uri={photo.photoUri} photoSize={photo.analysis} box={detection.box} />
      <BoxNumber number={detection.number} needsAttention={needsAttention} />
    </Pressable>
  );
}
