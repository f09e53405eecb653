import { PERIODS, type FavouriteCard, type Period } from "@meumocho/contracts";
import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";

import { selectCover, toCoverFields, type Cover } from "../media/cover";
import { getAverageRating } from "../offices/averageRating";

type ComputedFields = Pick<
  FavouriteCard,
  "coverUrl" | "coverThumbhash" | "ratingAvg" | "distanceMeters"
>;

interface ComputedFieldInputs {
  cover: Cover | null;
  ratingSum: number;
  ratingCount: number;
}

/** A row of `selectCardColumns`. */
export type CardRow<Card> = Omit<Card, keyof ComputedFields> & ComputedFieldInputs;

/**
 * A lateral subquery of the cheapest `prices` row of the `offices` row that meets `condition`.
 * Equal prices resolve to the first of `PERIODS`.
 */
export function selectLowestPrice(
  condition: Expression<SqlBool>,
): RawBuilder<{ period: Period; priceCents: number }> {
  return sql`(
    select prices.period, prices.price_cents
    from period_prices as prices
    where prices.office_id = offices.id and ${condition}
    order by prices.price_cents, array_position(${PERIODS}::text[], prices.period)
    limit 1
  )`;
}

/** The allow-list of a card's columns, over `offices` and `lowest_price`. It has no exact point. */
export function selectCardColumns(viewerId: string): RawBuilder<unknown> {
  return sql`
    offices.id, offices.title, offices.neighbourhood, offices.city, offices.uf,
    offices.approximate_lat as lat, offices.approximate_lng as lng,
    offices.rating_sum, offices.rating_count,
    lowest_price.price_cents as lowest_price_cents, lowest_price.period as lowest_price_period,
    ${selectCover(sql.ref("offices.id"))} as cover,
    exists (
      select from favourites where user_id = ${viewerId} and office_id = offices.id
    ) as is_favourite`;
}

export function toCard<Row extends ComputedFieldInputs>(
  row: Row,
  origin: string,
  distanceMeters: number | null,
): Row & ComputedFields {
  return {
    distanceMeters,
    ratingAvg: getAverageRating(row),
    ...toCoverFields(row.cover, origin),
    ...row,
  };
}
