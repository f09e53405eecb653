import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import type { CalendarEvent, CalendarResult } from "./types";

// Applies from iOS 17. Android also needs read access, to list the calendars.
const IS_WRITE_ONLY = true;

async function findDefaultCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  if (Platform.OS === "ios") {
    return calendars.length > 0 ? Calendar.getDefaultCalendarSync() : undefined;
  }
  // Android has no default calendar, only a primary one for each account.
  const writable = calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  return writable.find((calendar) => calendar.isPrimary) ?? writable[0];
}

export async function addCalendarEvents(events: CalendarEvent[]): Promise<CalendarResult> {
  const permission = await Calendar.requestCalendarPermissions(IS_WRITE_ONLY);
  if (!permission.granted) return "permission_denied";

  const calendar = await findDefaultCalendar();
  if (!calendar) return "no_calendar";

  for (const { startsAt, endsAt, ...details } of events) {
    await calendar.createEvent({ ...details, startDate: startsAt, endDate: endsAt });
  }
  return "added";
}
