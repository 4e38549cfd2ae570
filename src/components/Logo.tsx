import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { brand } from "@/theme/tokens";

/** The hound of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M33 19C18 18 8 36 7 58c-.5 14 5 22 12 21 8-1 11-12 12-24zM67 19c15-1 25 17 26 39 .5 14-5 22-12 21-8-1-11-12-12-24z"
        fill="#C97C1E"
      />
      <Path
        d="M50 13c13 0 21 7 21 20 0 11-3 17-5 26-1 6 1 10 0 15-2 8-10 10-16 6-6 4-14 2-16-6-1-5 1-9 0-15-2-9-5-15-5-26 0-13 8-20 21-20z"
        fill={brand.amber}
      />
      <Path
        d="M48 13h4c0 18 1 30 8 42 4 6 7 12 6 19-2 8-10 10-16 6-6 4-14 2-16-6-1-7 2-13 6-19 7-12 8-24 8-42z"
        fill={brand.cream}
      />
      <G fill={brand.navyDeep}>
        <Circle cx={39.5} cy={39} r={3} />
        <Circle cx={60.5} cy={39} r={3} />
        <Path d="M43 63c0-4 14-4 14 0 0 3-3 6-6 7v10h-2V70c-3-1-6-4-6-7z" />
      </G>
      <G fill="#5B7BA6">
        <Circle cx={40} cy={72} r={1} />
        <Circle cx={44} cy={75} r={1} />
        <Circle cx={60} cy={72} r={1} />
        <Circle cx={56} cy={75} r={1} />
      </G>
    </Svg>
  );
}
