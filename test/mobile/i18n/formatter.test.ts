import { createI18n } from "@/i18n";
import { createFormatter } from "@/i18n/formatter";

const portuguese = createFormatter("pt-BR", createI18n("pt-BR").t, "2027-03-02");
const english = createFormatter("en", createI18n("en").t, "2027-03-02");

function toInstant(localTime: string) {
  return new Date(localTime).toISOString();
}

it.each([
  ["short", "2 de mar", "Mar 2"],
  ["weekday", "Ter, 2 de mar", "Tue, Mar 2"],
  ["year", "2 de mar de 2027", "Mar 2, 2027"],
  ["full", "Terça-feira, 2 de março de 2027", "Tuesday, March 2, 2027"],
] as const)("formats 2027-03-02 in the %s style", (style, expectedPortuguese, expectedEnglish) => {
  expect(portuguese.formatDate("2027-03-02", style)).toBe(expectedPortuguese);
  expect(english.formatDate("2027-03-02", style)).toBe(expectedEnglish);
});

it.each([
  ["2027-03-01T09:05", "ontem, 09:05"],
  ["2027-03-02T23:59", "hoje, 23:59"],
  ["2027-03-03T00:00", "amanhã, 00:00"],
  ["2027-03-04T14:30", "4 de mar, 14:30"],
  ["2026-12-31T14:30", "31 de dez de 2026, 14:30"],
])("formats %s as %s when today is 2027-03-02", (localTime, expected) => {
  expect(portuguese.formatInstant(toInstant(localTime))).toBe(expected);
});

it.each([
  [-5, "0 min"],
  [45.9, "45 min"],
  [120, "2 h"],
  [1385, "23 h 5 min"],
  [4400, "3 days"],
])("formats a duration of %d minutes as %s", (minutes, expected) => {
  expect(english.formatDuration(minutes * 60_000)).toBe(expected);
});

it.each([
  [1_800_000, "30:00"],
  [1, "00:01"],
  [-1000, "00:00"],
])("formats a countdown of %d ms as %s", (durationMs, expected) => {
  expect(english.formatCountdown(durationMs)).toBe(expected);
});

it.each([
  [1, "Seg"],
  [7, "Dom"],
])("names ISO weekday %d %s", (isoWeekday, expected) => {
  expect(portuguese.formatWeekday(isoWeekday, "short")).toBe(expected);
});
