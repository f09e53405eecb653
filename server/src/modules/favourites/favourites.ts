import type { OfficeCard, Page, PageQuery } from "@meumocho/contracts";
import { sql } from "kysely";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { loadCardRows, selectListedOffices, toOfficeCard } from "../search/officeCards";

/** An office that search hides, a paused one for example, is left out until search lists it again. */
export async function listFavourites(
  { db }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
  origin: string,
): Promise<Page<OfficeCard>> {
  let pageQuery = selectListedOffices(db, userId)
    .innerJoin("favourites", "favourites.officeId", "offices.id")
    .select("favourites.createdAt as addedAt")
    .where("favourites.userId", "=", userId)
    .orderBy("favourites.createdAt", "desc")
    .orderBy("favourites.officeId", "desc")
    .limit(limit + 1);
  const key = decodeCursor(cursor, instantKeySchema);
  if (key) {
    const [lastAddedAt, lastId] = key;
    pageQuery = pageQuery.where(
      sql<boolean>`(favourites.created_at, favourites.office_id) < (${lastAddedAt}, ${lastId})`,
    );
  }

  const order = sql`added_at desc, id desc`;
  const rows = await loadCardRows(db, pageQuery, { viewerId: userId, order });
  const page = toPage(rows, limit, (row) => [row.addedAt, row.id]);
  return { ...page, items: page.items.map((row) => toOfficeCard(row, origin)) };
}

export function addFavourite(
  { clock, db }: Dependencies,
  userId: string,
  officeId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .selectFrom("offices")
      .select("id")
      .where("id", "=", officeId)
      .where("status", "<>", "draft")
      .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
    await transaction
      .insertInto("favourites")
      .values({ userId, officeId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeFavourite(
  { db }: Dependencies,
  userId: string,
  officeId: string,
): Promise<void> {
  await db
    .deleteFrom("favourites")
    .where("userId", "=", userId)
    .where("officeId", "=", officeId)
    .execute();
}
