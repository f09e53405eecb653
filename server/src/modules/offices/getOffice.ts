import type { Office } from "@meumocho/contracts";
import { expressionBuilder, sql, type RawBuilder } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import type { DB } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { toMedia, toOwnerMedia } from "../media/mediaRows";
import { hasBlockWithOwner } from "../officeAccess/blockConditions";
import { hasActiveFutureBookings, selectOffices } from "./officeRows";
import { toOwnerOffice, toPublicOffice } from "./officeView";
import { isOfficeVisibleTo } from "../officeAccess/visibility";

type BookedAddress = Pick<
  Office,
  | "street"
  | "number"
  | "complement"
  | "neighbourhood"
  | "city"
  | "uf"
  | "cep"
  | "lat"
  | "lng"
  | "hasMoved"
  | "arrivalInstructions"
>;

/** The address on the dentist's own booking, so that an old booking never reveals a new address. */
function selectBookedAddress(dentistId: string, now: Date): RawBuilder<BookedAddress | null> {
  return jsonObjectFrom(
    expressionBuilder<DB, "offices">()
      .selectFrom("bookings")
      .select([
        "street",
        "number",
        "complement",
        "neighbourhood",
        "city",
        "uf",
        "cep",
        "lat",
        "lng",
      ])
      .select([
        // `offices.street` is null once the owner has deleted their account.
        sql<boolean>`offices.street is not null
          and (bookings.street, bookings.number, bookings.city, bookings.uf)
          is distinct from (offices.street, offices.number, offices.city, offices.uf)`.as(
          "hasMoved",
        ),
        sql<string | null>`case when bookings.status = 'confirmed' and bookings.ends_at > ${now}
          then offices.arrival_instructions end`.as("arrivalInstructions"),
      ])
      .whereRef("bookings.officeId", "=", "offices.id")
      .where("bookings.dentistId", "=", dentistId)
      .where("bookings.status", "in", ["confirmed", "completed"])
      .orderBy("bookings.endsAt", "desc")
      .limit(1),
  );
}

/** Returns the office with the fields that `viewerId` may see. */
export async function getOffice(
  { clock, db }: Dependencies,
  viewerId: string,
  officeId: string,
  origin: string,
): Promise<Office> {
  const now = clock.now();
  const row = await selectOffices(db, now)
    .select(({ exists, selectFrom }) => [
      exists(
        selectFrom("favourites")
          .whereRef("officeId", "=", "offices.id")
          .where("userId", "=", viewerId),
      )
        .$castTo<boolean>()
        .as("isFavourite"),
      jsonArrayFrom(
        selectFrom("media").selectAll().whereRef("officeId", "=", "offices.id").orderBy("position"),
      ).as("media"),
      selectBookedAddress(viewerId, now).as("bookedAddress"),
      hasBlockWithOwner(viewerId).as("hasUserBlock"),
      sql<boolean>`offices.owner_id = ${viewerId} and ${hasActiveFutureBookings(now)}`.as(
        "isAddressLocked",
      ),
    ])
    .where("offices.id", "=", officeId)
    .where(isOfficeVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));

  const isOwner = row.ownerId === viewerId;
  const toViewerMedia = isOwner ? toOwnerMedia : toMedia;
  const record = { ...row, media: row.media.map((mediaRow) => toViewerMedia(mediaRow, origin)) };
  if (isOwner) return toOwnerOffice(record);
  // `serveFile` answers 404 for the files of a suspended office.
  const office = toPublicOffice(row.suspendedAt === null ? record : { ...record, media: [] });
  return { ...office, isBookable: office.isBookable && !row.hasUserBlock, ...row.bookedAddress };
}
