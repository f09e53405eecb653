import { Alert } from "react-native";

import type { CalendarEvent, CalendarResult } from "@/services/types";

export async function showCalendarEvents(events: CalendarEvent[]): Promise<CalendarResult> {
  const lines = events.map(({ startsAt, title }) => `${startsAt.toLocaleString()}: ${title}`);
  Alert.alert("Fake calendar (Expo Go)", lines.join("\n"));
  return "added";
}
