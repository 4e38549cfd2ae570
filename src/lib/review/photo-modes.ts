import type { PhotoMode } from "@/lib/api/generated";

export const MODE_LABELS: Record<PhotoMode, string> = { single: "Single bottle", shelf: "Shelf" };

export const MAX_ITEM_COUNTS: Record<PhotoMode, number> = { single: 1, shelf: 15 };

export const SHELF_LIMIT_MESSAGE = `Only ${MAX_ITEM_COUNTS.shelf} bottles per shelf photo`;
