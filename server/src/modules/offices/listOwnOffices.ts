import { type OwnOffice, type Page, type PageQuery } from "@meumocho/contracts";

import { pickColumns } from "../../db/columnPolicy";
import type { Dependencies } from "../../dependencies";
import { readPageRows, toPage } from "../../http/paging";
import { selectCover, toCoverFields } from "../media/cover";
import { OWN_OFFICE_COLUMNS } from "./officeColumns";
import { computeOfficeFields, selectOffices } from "./officeRows";

export async function listOwnOffices(
  { clock, db }: Dependencies,
  ownerId: string,
  pageQuery: PageQuery,
  origin: string,
): Promise<Page<OwnOffice>> {
  const query = selectOffices(db, clock.now())
    .select(({ ref }) => selectCover(ref("offices.id")).as("cover"))
    .where("offices.ownerId", "=", ownerId);
  const rows = await readPageRows(query, ["offices.createdAt", "offices.id"], "desc", pageQuery);

  const offices = rows.map((row): OwnOffice => ({
    ...pickColumns(row, OWN_OFFICE_COLUMNS),
    ...computeOfficeFields(row),
    ...toCoverFields(row.cover, origin),
    lowestPriceCents: row.lowestPriceCents,
  }));
  return toPage(offices, pageQuery.limit, (office) => [office.createdAt, office.id]);
}
