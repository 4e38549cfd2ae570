import { router, type Href } from "expo-router";
import type { ReactElement } from "react";

import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/theme/tones";

interface LinkRowProps {
  href: Href;
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

export function LinkRow({ href, icon, tone, ...text }: LinkRowProps): ReactElement {
  return (
    <ListRow
      {...text}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={() => router.push(href)}
    />
  );
}
