import type { Period } from "@meumocho/contracts";
import type { NotNull } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Database } from "../../db/database";
import { ProblemError } from "../../http/problem";
import type { BookingRow } from "../bookings/bookingRows";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";
import { hasBlockWithOwner } from "../officeAccess/blockConditions";

const COPIED_COLUMNS = [
  "street",
  "number",
  "complement",
  "neighbourhood",
  "city",
  "uf",
  "cep",
  "lat",
  "lng",
  "timeZone",
  "equipment",
  "rules",
] as const;

/** Table constraints guarantee these for a published office of a verified owner. */
type RequiredColumn =
  | "street"
  | "number"
  | "neighbourhood"
  | "city"
  | "uf"
  | "lat"
  | "lng"
  | "timeZone"
  | "payoutAccountId";

export interface BookableOffice {
  id: string;
  ownerId: string;
  payoutAccountId: string;
  prices: { period: Period; priceCents: number }[];
  /** The office's values that are copied into the booking. */
  snapshot: Pick<BookingRow, (typeof COPIED_COLUMNS)[number] | "officeTitle">;
}

export async function getBookableOffice(
  db: Database,
  officeId: string,
  dentistId: string,
): Promise<BookableOffice> {
  const row = await db
    .selectFrom("offices")
    .innerJoin("users as owners", "owners.id", "offices.ownerId")
    .select(["offices.id", "ownerId", "payoutAccountId", "title as officeTitle", ...COPIED_COLUMNS])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom("periodPrices")
          .select(["period", "priceCents"])
          .where("officeId", "=", officeId),
      ).as("prices"),
    )
    .where("offices.id", "=", officeId)
    .where(IS_ACCEPTING_BOOKINGS)
    .where(({ not }) => not(hasBlockWithOwner(dentistId)))
    .$narrowType<Record<RequiredColumn, NotNull>>()
    .executeTakeFirst();
  if (!row) {
    throw new ProblemError("office_unavailable", `Office ${officeId} is not bookable`);
  }
  const { id, ownerId, payoutAccountId, prices, ...snapshot } = row;
  if (ownerId === dentistId) {
    throw new ProblemError("own_office", `Office ${officeId} belongs to the caller`);
  }
  return { id, ownerId, payoutAccountId, prices, snapshot };
}
