import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { Box, Photo } from "@/lib/api/generated";
import { getCropBounds } from "@/lib/review/boxes";
import { radius } from "@/theme/tokens";

export const CROP_SIZE = { width: 52, height: 60 };
const CROP_FRAME = { aspectRatio: CROP_SIZE.width / CROP_SIZE.height, boxWidthRatio: 0.8 };
const IMAGE_LAYOUT_WIDTH = 400;

interface PhotoCropProps {
  uri: string;
  photoSize: Pick<Photo, "width" | "height">;
  box: Box;
}

/**
 * The part of the photo around `box`. Every crop lays the photo out at the same size and zooms with
 * a transform, so that fifteen crops share one decoded bitmap instead of holding one each.
 */
export function PhotoCrop({ uri, photoSize, box }: PhotoCropProps): ReactNode {
  const { colors } = useAppTheme();
  const { width, height } = CROP_SIZE;
  const [x = 0, y = 0, widthScale = 1] = getCropBounds(photoSize, box, CROP_FRAME);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={{
          width: IMAGE_LAYOUT_WIDTH,
          height: (IMAGE_LAYOUT_WIDTH * photoSize.height) / photoSize.width,
          transformOrigin: "top left",
          transform: [
            { translateX: x * width },
            { translateY: y * height },
            { scale: (widthScale * width) / IMAGE_LAYOUT_WIDTH },
          ],
        }}
      >
        <Image
          source={uri}
          accessibilityLabel=""
          allowDownscaling={false}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...CROP_SIZE, borderRadius: radius.field, overflow: "hidden" },
});
