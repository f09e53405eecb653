import type { Page } from "@meumocho/contracts";
import type { InfiniteData } from "@tanstack/react-query";

/** The cached data of a list endpoint. */
export type PagedData<Item> = InfiniteData<Page<Item>>;

export function listItems<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function mapItems<Item>(
  data: PagedData<Item>,
  mapItem: (item: Item) => Item,
): PagedData<Item> {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) }));
  return { ...data, pages };
}
