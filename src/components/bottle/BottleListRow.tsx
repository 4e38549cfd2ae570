import type { ReactNode } from "react";
import { ListRow } from "@/components/ListRow";
import type { Bottle } from "@/lib/api/generated";
import { formatBottleFacts } from "@/lib/bottle-facts";
import { BottleThumbnail } from "./BottleThumbnail";

interface BottleListRowProps {
  bottle: Bottle;
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A catalog bottle with its facts, for a Card or a CardList. */
export function BottleListRow({ bottle, ...rowProps }: BottleListRowProps): ReactNode {
  return (
    <ListRow
      title={bottle.name}
      subtitle={formatBottleFacts(bottle)}
      leading={<BottleThumbnail bottle={bottle} width={46} height={58} />}
      {...rowProps}
    />
  );
}
