import type { ReactElement } from "react";

import type { Tone } from "@/theme/tones";

import { CardList } from "./CardList";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { ListRow } from "./ListRow";

export interface Fact {
  icon: IconName;
  title: string;
  text: string;
}

/** A card of short statements, each with an icon. */
export function FactList({ facts, tone }: { facts: Fact[]; tone?: Tone }): ReactElement {
  return (
    <CardList>
      {facts.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={text}
          leading={<IconCircle icon={icon} tone={tone} />}
        />
      ))}
    </CardList>
  );
}
