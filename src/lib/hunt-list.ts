import type { HuntItem, HuntItemPage, HuntStatus } from "./api/generated";

/**
 * Applies a change to the cached pages and their counts: `item` replaces the one with `id`, or is
 * prepended if there is none. A null `item` removes it.
 */
export function replaceHuntItem(
  pages: HuntItemPage[],
  id: string,
  item: HuntItem | null,
): HuntItemPage[] {
  const previousItem = findHuntItem(pages, id);
  const getCountChange = (status: HuntStatus): number =>
    Number(item?.status === status) - Number(previousItem?.status === status);

  return pages.map((page, pageIndex) => {
    const items = page.items.flatMap((pageItem) => (pageItem.id === id ? (item ?? []) : pageItem));
    return {
      ...page,
      items: item && !previousItem && pageIndex === 0 ? [item, ...items] : items,
      huntingCount: page.huntingCount + getCountChange("hunting"),
      baggedCount: page.baggedCount + getCountChange("bagged"),
    };
  });
}

export function findHuntItem(pages: HuntItemPage[], id: string): HuntItem | undefined {
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}
