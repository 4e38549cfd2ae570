import { useId, type ReactNode } from "react";
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";
import type { BottleCategory } from "@/lib/api/generated";
import { brand, fontFamily } from "@/theme/tokens";
import { BOTTLE_ARTWORK, getBrandInitials, getCapColor } from "./bottle-artwork";

const VIEW_BOX_WIDTH = 60;
const VIEW_BOX_HEIGHT = 100;
const CENTER_X = VIEW_BOX_WIDTH / 2;
const LABEL_FRAME_INSET = 2;

export interface IllustratedBottle {
  brand: string;
  category: BottleCategory;
}

interface BottleIllustrationProps {
  bottle: IllustratedBottle;
  height: number;
  capColor?: string;
}

export function BottleIllustration({
  bottle,
  height,
  capColor = getCapColor(bottle.brand),
}: BottleIllustrationProps): ReactNode {
  const gradientId = useId();
  const { outline, gradient, highlight, cap, label } = BOTTLE_ARTWORK[bottle.category];
  const initials = getBrandInitials(bottle.brand);
  const fontSize = initials.length > 1 ? label.width * 0.38 : 11;
  const labelX = CENTER_X - label.width / 2;

  return (
    <Svg
      width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.6">
          <Stop offset="0" stopColor={gradient[0]} />
          <Stop offset="1" stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={CENTER_X} cy={96.5} rx={21} ry={2.5} fill={brand.black} opacity={0.13} />
      <Path d={outline} fill={`url(#${gradientId})`} />
      <Rect {...highlight} width={2.5} height={8} rx={1.2} fill={brand.white} opacity={0.33} />
      <Rect {...cap} x={CENTER_X - cap.width / 2} fill={capColor} />
      <Rect {...label} x={labelX} rx={2} fill={brand.cream} />
      <Rect
        x={labelX + LABEL_FRAME_INSET}
        y={label.y + LABEL_FRAME_INSET}
        width={label.width - 2 * LABEL_FRAME_INSET}
        height={label.height - 2 * LABEL_FRAME_INSET}
        rx={1}
        fill="none"
        stroke={capColor}
        strokeWidth={0.6}
      />
      <Text
        x={CENTER_X}
        y={label.y + label.height / 2 + fontSize * 0.35}
        textAnchor="middle"
        fontFamily={fontFamily.display}
        fontSize={fontSize}
        fill={capColor}
      >
        {initials}
      </Text>
    </Svg>
  );
}
