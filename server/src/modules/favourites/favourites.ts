import type { FavouriteCard, Page, PageQuery } from "@meumocho/contracts";
import { sql } from "kysely";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";
import { assertRowQuota } from "../rateLimits/rowQuota";
import { isOpenOnSomeDate } from "../availability/availableSlots";
import { selectCardColumns, selectLowestPrice, toCard, type CardRow } from "../search/officeCards";
import { hasBlockWithOwner, isOwnerBlockedBy } from "../officeAccess/blockConditions";

/** Keeps an office that is paused, but not one that is suspended or whose owner is deleted or blocked. */
export async function listFavourites(
  { clock, db }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
  origin: string,
): Promise<Page<FavouriteCard>> {
  const lastKey = decodeCursor(cursor, instantKeySchema);
  const { rows } = await sql<CardRow<FavouriteCard> & { addedAt: Date }>`
    select
      ${selectCardColumns(userId)},
      favourites.created_at as added_at,
      ${IS_ACCEPTING_BOOKINGS} is true
        and lowest_price.period is not null and not ${hasBlockWithOwner(userId)} as is_bookable
    from favourites
    join offices on offices.id = favourites.office_id
    join users as owners on owners.id = offices.owner_id
    left join lateral ${selectLowestPrice(isOpenOnSomeDate(clock.now()))} as lowest_price on true
    where favourites.user_id = ${userId}
      and offices.suspended_at is null and owners.deleted_at is null and not ${isOwnerBlockedBy(userId)}
      ${lastKey ? sql`and (favourites.created_at, favourites.office_id) < (${sql.join(lastKey)})` : sql``}
    order by favourites.created_at desc, favourites.office_id desc
    limit ${limit + 1}`.execute(db);

  const cards = rows.map((row) => toCard(row, origin, null));
  return toPage(cards, limit, (card) => [card.addedAt, card.id]);
}

const MAX_FAVOURITES_PER_USER = 500;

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
      .where("suspendedAt", "is", null)
      .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
    await transaction
      .insertInto("favourites")
      .values({ userId, officeId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const favourites = transaction.selectFrom("favourites").where("userId", "=", userId);
    await assertRowQuota(favourites, MAX_FAVOURITES_PER_USER, "favourite_limit_reached");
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
