import type { Page, PageQuery } from "@meumocho/contracts";

import { createValidationError } from "../../http/problem";

/** Suggestions are ranked, not sorted by a key, so their cursor is an offset of up to 4 digits. */
export async function getSuggestionPage<Item>(
  { cursor = "0", limit }: PageQuery,
  listFirstItems: (itemCount: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  if (!/^\d{0,4}$/.test(cursor)) {
    throw createValidationError([{ field: "cursor", code: "invalid" }]);
  }

  const startIndex = Number(cursor);
  const endIndex = startIndex + limit;
  const items = await listFirstItems(endIndex + 1);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: items.length > endIndex ? String(endIndex) : null,
  };
}
