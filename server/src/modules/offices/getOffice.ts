import { toSchedule, type Office } from "@meumocho/contracts";
import { expressionBuilder, sql, type Expression, type RawBuilder } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import { prepareQuery, type GetParameter } from "../../db/preparedQuery";
import type { DB } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { toMedia } from "../media/mediaRows";
import { computeOfficeFields, hasActiveFutureBookings, selectOffices } from "./officeRows";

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
function selectBookedAddress(
  dentistId: Expression<string>,
  now: Expression<Date>,
): RawBuilder<BookedAddress | null> {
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
        sql<boolean>`(bookings.street, bookings.number, bookings.city, bookings.uf)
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

function hidePrivateFields(office: Office): Office {
  return {
    ...office,
    street: null,
    number: null,
    complement: null,
    cep: null,
    lat: office.approximateLat,
    lng: office.approximateLng,
    arrivalInstructions: null,
    schedule: null,
    unmetPublishChecks: null,
    isSuspended: null,
    isAddressLocked: null,
  };
}

const selectOfficeDetail = prepareQuery(
  (db, getParameter: GetParameter<{ officeId: string; viewerId: string; now: Date }>) =>
    selectOffices(db)
      .select(({ exists, selectFrom }) => [
        exists(
          selectFrom("favourites")
            .whereRef("officeId", "=", "offices.id")
            .where("userId", "=", getParameter("viewerId")),
        )
          .$castTo<boolean>()
          .as("isFavourite"),
        jsonArrayFrom(
          selectFrom("media")
            .selectAll()
            .whereRef("officeId", "=", "offices.id")
            .orderBy("position"),
        ).as("media"),
        selectBookedAddress(getParameter("viewerId"), getParameter("now")).as("bookedAddress"),
        sql<boolean>`offices.owner_id = ${getParameter("viewerId")}
          and ${hasActiveFutureBookings(getParameter("now"))}`.as("isAddressLocked"),
      ])
      .where("offices.id", "=", getParameter("officeId"))
      .where((eb) =>
        eb("offices.status", "<>", "draft").or("offices.ownerId", "=", getParameter("viewerId")),
      ),
);

/** The office as the user `viewerId` may see it. */
export async function getOffice(
  { clock, db }: Dependencies,
  viewerId: string,
  officeId: string,
  origin: string,
): Promise<Office> {
  const [row] = await selectOfficeDetail(db, { officeId, viewerId, now: clock.now() });
  if (!row) throw createNotFoundError("office", officeId);

  const office: Office = {
    ...row,
    ...computeOfficeFields(row),
    media: row.media.map((mediaRow) => toMedia(mediaRow, origin)),
    schedule: toSchedule(row),
    hasMoved: false,
  };
  return row.ownerId === viewerId ? office : { ...hidePrivateFields(office), ...row.bookedAddress };
}
