import type { ReactNode } from "react";
import { NO_BREAK_SPACE } from "@/lib/line-breaks";
import { typography, type TextVariant } from "@/theme/typography";
import { Icon } from "./Icon";
import { Text } from "./Text";

const CHEVRON_SIZE_RATIO = 0.9;

/** A title whose last word is followed by a chevron, also when the title wraps. */
export function LinkTitle({ variant, title }: { variant: TextVariant; title: string }): ReactNode {
  return (
    <Text variant={variant}>
      {title}
      {NO_BREAK_SPACE}
      <Icon
        name="chevron-right"
        size={typography[variant].fontSize * CHEVRON_SIZE_RATIO}
        color="onSurfaceVariant"
      />
    </Text>
  );
}
