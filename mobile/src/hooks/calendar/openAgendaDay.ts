import { router } from "expo-router";

import { setAgendaDate, setCalendarMode } from "@/stores/calendarStore";

/** The active role must be "advertiser". An undefined `date` selects the current date. */
export function openAgendaDay(
  date: string | undefined,
  method: "navigate" | "dismissTo" = "navigate",
): void {
  setCalendarMode("day");
  setAgendaDate(date);
  router[method]("/advertiser/calendar");
}
