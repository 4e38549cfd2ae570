import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { brand } from "@/theme/tokens";

/** The pin's tip is at the bottom center. */
export function HomePin(): ReactElement {
  return (
    <Svg height={48} viewBox="0 0 44 48" width={44}>
      <Path
        d="M22 46C14 36 5 29 5 19a17 17 0 0 1 34 0c0 10-9 17-17 27Z"
        fill={brand.navy}
        stroke={brand.white}
        strokeLinejoin="round"
        strokeWidth={2}
      />
      <Path d="m22 10 10 9h-3v8h-5v-6h-4v6h-5v-8h-3Z" fill={brand.amber} />
    </Svg>
  );
}
