import { type OwnOffice, type Page, type PageQuery } from "@meumocho/contracts";
import { sql } from "kysely";

import { pickColumns } from "../../db/columnPolicy";
import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { selectCover, toCoverFields } from "../media/cover";
import { OWN_OFFICE_COLUMNS } from "./officeColumns";
import { computeOfficeFields, selectOffices } from "./officeRows";

export async function listOwnOffices(
  { clock, db }: Dependencies,
  ownerId: string,
  { cursor, limit }: PageQuery,
  origin: string,
): Promise<Page<OwnOffice>> {
  let query = selectOffices(db, clock.now())
    .select(({ ref }) => selectCover(ref("offices.id")).as("cover"))
    .where("offices.ownerId", "=", ownerId)
    .orderBy("offices.createdAt", "desc")
    .orderBy("offices.id", "desc")
    .limit(limit + 1);
  const lastKey = decodeCursor(cursor, instantKeySchema);
  if (lastKey) {
    query = query.where(sql<boolean>`(offices.created_at, offices.id) < (${sql.join(lastKey)})`);
  }

  const offices = (await query.execute()).map((row): OwnOffice => ({
    ...pickColumns(row, OWN_OFFICE_COLUMNS),
    ...computeOfficeFields(row),
    ...toCoverFields(row.cover, origin),
    lowestPriceCents: row.lowestPriceCents,
  }));
  return toPage(offices, limit, (office) => [office.createdAt, office.id]);
}
