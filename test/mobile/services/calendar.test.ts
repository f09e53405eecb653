import { Platform } from "react-native";

import { addCalendarEvents } from "@/services/calendar";

jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getCalendars: jest.fn(async () => []),
  getDefaultCalendarSync: jest.fn(),
}));
const Calendar = jest.requireMock("expo-calendar");

const EVENT = {
  title: "Sala 1",
  startsAt: new Date("2027-03-02T17:00:00Z"),
  endsAt: new Date("2027-03-02T22:00:00Z"),
  timeZone: "America/Manaus",
  location: "Rua Pará, 10",
  notes: "Interfone 12",
};

function createCalendar(fields = {}) {
  return { allowsModifications: true, isVisible: true, createEvent: jest.fn(), ...fields };
}

it("requests write-only access", async () => {
  await addCalendarEvents([EVENT]);

  expect(Calendar.requestCalendarPermissions).toHaveBeenLastCalledWith(true);
});

it("reports a denied permission as a result", async () => {
  Calendar.requestCalendarPermissions.mockResolvedValueOnce({ granted: false });

  expect(await addCalendarEvents([EVENT])).toBe("permission_denied");
});

it.each(["ios", "android"] as const)("reports a phone without a calendar on %s", async (os) => {
  jest.replaceProperty(Platform, "OS", os);

  expect(await addCalendarEvents([EVENT])).toBe("no_calendar");
});

it("writes the event to the default calendar on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const calendar = createCalendar();
  Calendar.getCalendars.mockResolvedValueOnce([createCalendar(), calendar]);
  Calendar.getDefaultCalendarSync.mockReturnValueOnce(calendar);

  await addCalendarEvents([EVENT]);

  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: "Sala 1",
    startDate: new Date("2027-03-02T17:00:00Z"),
    endDate: new Date("2027-03-02T22:00:00Z"),
    timeZone: "America/Manaus",
    location: "Rua Pará, 10",
    notes: "Interfone 12",
  });
});

it("writes 30 events to the writable primary calendar on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const readOnlyCalendar = createCalendar({ isPrimary: true, allowsModifications: false });
  const primaryCalendar = createCalendar({ isPrimary: true });
  Calendar.getCalendars.mockResolvedValueOnce([
    readOnlyCalendar,
    createCalendar(),
    primaryCalendar,
  ]);

  expect(await addCalendarEvents(Array(30).fill(EVENT))).toBe("added");
  expect(primaryCalendar.createEvent).toHaveBeenCalledTimes(30);
});
