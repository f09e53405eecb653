import {
  getOfficeName,
  listDates,
  type AgendaOffice,
  type AgendaQuery,
  type Page,
} from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { getCalendarDaysByOffice } from "./calendarDays";

/** Sorts "Sala 2" before "Sala 10". */
const nameCollator = new Intl.Collator("pt-BR", { numeric: true });

/** Every office in one page, which `MAX_OFFICES_PER_OWNER` and `MAX_AGENDA_DAYS` bound. */
export async function getAgenda(
  { db }: Dependencies,
  ownerId: string,
  { date, endDate = date }: AgendaQuery,
): Promise<Page<AgendaOffice>> {
  const offices = await db
    .selectFrom("offices")
    .select(["id as officeId", "nickname", "title", "status"])
    .select(({ eb }) => eb("suspendedAt", "is not", null).$castTo<boolean>().as("isSuspended"))
    .where("ownerId", "=", ownerId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  const officeIds = offices.map((office) => office.officeId);
  const daysByOffice = await getCalendarDaysByOffice(db, officeIds, listDates(date, endDate));

  const items = offices
    .map((office) => ({ ...office, days: daysByOffice.get(office.officeId) ?? [] }))
    .sort((first, second) => nameCollator.compare(getOfficeName(first), getOfficeName(second)));
  return { items, nextCursor: null };
}
