import type { ReactNode } from "react";
import { Avatar } from "./Avatar";
import { IconCircle } from "./IconCircle";

interface HunterAvatarProps {
  /** Null for a deleted or blocked user, whose `handle` is a placeholder. */
  userId: string | null;
  handle: string;
  size: number;
}

export function HunterAvatar({ userId, handle, size }: HunterAvatarProps): ReactNode {
  if (userId === null) return <IconCircle icon="account-outline" tone="stale" size={size} />;
  return <Avatar handle={handle} size={size} />;
}
