import { router } from "expo-router";

import { setAgendaDate, setCalendarMode } from "@/stores/calendarStore";

/**
 * Requires the advertiser role to be the active one.
 * An undefined `date` follows today.
 */
export function openAgendaDay(
  date: string | undefined,
  method: "navigate" | "dismissTo" = "navigate",
): void {
  setCalendarMode("day");
  setAgendaDate(date);
  router[method]("/advertiser/calendar");
}
