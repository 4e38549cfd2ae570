import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { getBoxStyle } from "@/components/sighting/box-style";
import type { Box } from "@/lib/api/generated";
import type { ReviewRow } from "@/lib/review/rows";
import { brand, MOTION_DURATION_MS } from "@/theme/tokens";
import { BoxNumber } from "./BoxNumber";

const BOX_STAGGER_MS = 50;
/** A number would cover the label in a box that is narrower than this fraction of the photo. */
const SMALL_BOX_WIDTH = 0.16;
/** The room that a number needs outside its box, as a fraction of the photo. */
const NUMBER_MARGIN = 0.05;

function getNumberPlacement([x = 0, y = 0, width = 0]: Box): "inside" | "outside" {
  return width < SMALL_BOX_WIDTH && Math.min(x, y) > NUMBER_MARGIN ? "outside" : "inside";
}

function NumberedBox({ row: { detection, needsAttention } }: { row: ReviewRow }): ReactNode {
  if (!detection) return null;
  const { box, number } = detection;
  return (
    <Animated.View
      role="img"
      aria-label={`Box ${number}`}
      entering={ZoomIn.duration(MOTION_DURATION_MS).delay(number * BOX_STAGGER_MS)}
      style={[styles.box, needsAttention && styles.markedBox, getBoxStyle(box)]}
    >
      <BoxNumber
        number={number}
        needsAttention={needsAttention}
        placement={getNumberPlacement(box)}
      />
    </Animated.View>
  );
}

/** Fills a parent that has the photo's aspect ratio with the photo and the boxes of `rows`. */
export function MarkedPhoto({
  rows,
  ...imageProps
}: ImageProps & { rows: ReviewRow[] }): ReactNode {
  return (
    <>
      <Image accessibilityLabel="Your photo" style={StyleSheet.absoluteFill} {...imageProps} />
      {rows.map((row) => (
        <NumberedBox key={row.item.id} row={row} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 2,
    borderColor: brand.white,
    borderRadius: 6,
    boxShadow: `0 0 3px 1px ${brand.navyDeep}B3`,
  },
  markedBox: { zIndex: 1, borderColor: brand.amber },
});
