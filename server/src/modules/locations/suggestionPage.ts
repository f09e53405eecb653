import type { Page, PageQuery } from "@meumocho/contracts";

import { createValidationError } from "../../http/problem";

const MAX_SUGGESTION_COUNT = 500;

/**
 * Suggestions are ranked, not sorted by a key, so their cursor is an offset. A page reads all the
 * items before it, and `maxItemCount` bounds that cost.
 */
export async function getSuggestionPage<Item>(
  { cursor = "0", limit }: PageQuery,
  listFirstItems: (itemCount: number) => Promise<Item[]>,
  maxItemCount = MAX_SUGGESTION_COUNT,
): Promise<Page<Item>> {
  const startIndex = Number(cursor);
  if (!/^\d*$/.test(cursor) || startIndex >= maxItemCount) {
    throw createValidationError([{ field: "cursor", code: "invalid" }]);
  }

  const endIndex = startIndex + limit;
  const items = await listFirstItems(Math.min(endIndex + 1, maxItemCount));
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: items.length > endIndex ? String(endIndex) : null,
  };
}
