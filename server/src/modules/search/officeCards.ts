import type { OfficeCard, Period, Uf } from "@meumocho/contracts";
import { sql, type Expression, type SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { OfficeRow } from "../../db/locks";
import type { DB } from "../../db/schema";
import { selectCover, toCoverFields, type Cover } from "../media/cover";
import { getAverageRating } from "../offices/averageRating";
import { hasRow } from "./hasRow";

/** The public columns of a published office. The exact point is never among them. */
export interface ListedOffice {
  id: string;
  title: string;
  neighbourhood: string;
  city: string;
  uf: Uf;
  lat: number;
  lng: number;
  ratingSum: number;
  ratingCount: number;
}

export type ListedOfficesQuery = SelectQueryBuilder<DB, "offices", ListedOffice>;
type PublishedOfficesQuery = SelectQueryBuilder<DB, "offices", OfficeRow>;

interface CardDetails {
  cover: Cover | null;
  lowestPriceCents: number;
  isFavourite: boolean;
}

interface CardOptions {
  viewerId: string;
  /** The period whose price the cards show, in place of the lowest. */
  period?: Period | null;
  /** The final `order by`, over the columns of the page query. */
  order: Expression<unknown>;
}

export function selectPublishedOffices(db: Database): PublishedOfficesQuery {
  return db.selectFrom("offices").selectAll().where("status", "=", "published");
}

/** Those of `publishedOffices` whose owner is verified, and is not blocked by the viewer. */
export function selectListedOffices(
  db: Database,
  viewerId: string,
  publishedOffices = selectPublishedOffices(db),
): ListedOfficesQuery {
  const isOwnerVerified = hasRow(
    sql`users where users.id = offices.owner_id and payout_account_status = 'verified'`,
  );
  const blockedIds = sql`array(select blocked_id from user_blocks where blocker_id = ${viewerId})`;
  return db
    .selectFrom(publishedOffices.as("offices"))
    .select(["id", "title", "neighbourhood", "city", "uf", "ratingSum", "ratingCount"])
    .select(["approximateLat as lat", "approximateLng as lng"])
    .where(isOwnerVerified)
    .where(sql<boolean>`owner_id <> all (${blockedIds})`)
    .$castTo<ListedOffice>();
}

/** Runs `pageQuery`, and reads the cover, price and favourite mark for its rows alone. */
export async function loadCardRows<Row extends ListedOffice>(
  db: Database,
  pageQuery: Expression<Row>,
  { viewerId, period, order }: CardOptions,
): Promise<(Row & CardDetails)[]> {
  const { rows } = await sql<Row & CardDetails>`
    select
      page.*,
      ${selectCover(sql.ref("page.id"))} as cover,
      (
        select price_cents from period_prices
        where office_id = page.id ${period ? sql`and period = ${period}` : sql``}
        order by price_cents limit 1
      ) as lowest_price_cents,
      exists (
        select from favourites where user_id = ${viewerId} and office_id = page.id
      ) as is_favourite
    from ${pageQuery} as page
    order by ${order}`.execute(db);
  return rows;
}

export function toOfficeCard(
  row: ListedOffice & CardDetails,
  origin: string,
  distanceMeters: number | null = null,
): OfficeCard {
  return {
    id: row.id,
    title: row.title,
    neighbourhood: row.neighbourhood,
    city: row.city,
    uf: row.uf,
    lat: row.lat,
    lng: row.lng,
    lowestPriceCents: row.lowestPriceCents,
    ratingAvg: getAverageRating(row),
    ratingCount: row.ratingCount,
    distanceMeters,
    isFavourite: row.isFavourite,
    ...toCoverFields(row.cover, origin),
  };
}
