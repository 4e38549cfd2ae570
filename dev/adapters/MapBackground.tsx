import { useId, type ReactElement } from "react";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

const TILE_SIZE = 720;
const RIVER_BANK_TILE_Y = 312;
const LAND_COLOR = "#ECE6D8";
const PARK_COLOR = "#D2E2C0";
const WATER_COLOR = "#B9D2E6";
const STREET_COLOR = "#F6F2E9";
const ROAD_COLOR = "#FFFFFF";

// Every path leaves the tile where it enters on the opposite side, so the pattern has no seams.
const RIVER_PATH =
  "M0 250C70 250 110 300 190 312S300 300 350 304 430 312 480 280 640 250 720 250" +
  "V205C640 205 520 200 460 240S380 258 330 256 250 268 200 262 70 205 0 205Z";
const ROAD_PATH =
  "M0 410 170 404 560 346 720 410M0 560 260 520 500 590 720 560M0 90 300 130 520 70 720 90" +
  "M250 0 262 290 284 430 250 720M410 0 402 290 384 430 410 720M520 0 500 290 492 470 520 720" +
  "M90 0 120 380 90 720M650 0 630 420 650 720";
const STREET_PATH = Array.from({ length: 15 }, (_, index) => {
  const offset = index * 48 + 24;
  return `M0 ${offset}l360 -20 360 20M${offset} 0l14 360 -14 360`;
}).join("");
const PARKS = [
  { x: 428, y: 378, width: 72, height: 62 },
  { x: 140, y: 440, width: 96, height: 64 },
  { x: 290, y: 590, width: 80, height: 84 },
  { x: 285, y: 150, width: 90, height: 58 },
  { x: 545, y: 450, width: 62, height: 90 },
];

interface MapBackgroundProps {
  centerX: number;
  /** Where the river's southernmost point lies in the view. */
  riverBankY: number;
  zoom: number;
}

/** An invented river town. It depicts no real streets. */
export function MapBackground({ centerX, riverBankY, zoom }: MapBackgroundProps): ReactElement {
  const patternId = useId();
  const size = TILE_SIZE * zoom;

  return (
    <Svg height="100%" width="100%">
      <Defs>
        <Pattern
          height={size}
          id={patternId}
          patternUnits="userSpaceOnUse"
          viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}
          width={size}
          x={centerX - size / 2}
          y={riverBankY - RIVER_BANK_TILE_Y * zoom}
        >
          <Path d={STREET_PATH} fill="none" stroke={STREET_COLOR} strokeWidth={2} />
          {PARKS.map((park) => (
            <Rect key={park.x} {...park} fill={PARK_COLOR} rx={12} />
          ))}
          <Path d={RIVER_PATH} fill={WATER_COLOR} />
          <Path
            d={ROAD_PATH}
            fill="none"
            stroke={ROAD_COLOR}
            strokeLinejoin="round"
            strokeWidth={6}
          />
        </Pattern>
      </Defs>
      <Rect fill={LAND_COLOR} height="100%" width="100%" />
      <Rect fill={`url(#${patternId})`} height="100%" width="100%" />
    </Svg>
  );
}
