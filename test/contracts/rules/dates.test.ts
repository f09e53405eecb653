import { addDays, countDaysBetween, getIsoWeekday, listDates } from "@meumocho/contracts";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

// New York's clocks go forward on 14 March 2027.
describe.each(["America/Sao_Paulo", "America/New_York", "Pacific/Auckland"])(
  "dates on a host in %s",
  (timeZone) => {
    beforeEach(() => {
      vi.stubEnv("TZ", timeZone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });

    it.each([
      ["2027-03-02", 0, "2027-03-02"],
      ["2027-03-01", -1, "2027-02-28"],
      ["2028-02-28", 1, "2028-02-29"],
      ["2027-12-31", 1, "2028-01-01"],
      ["2027-03-01", 180, "2027-08-28"],
    ])("moves %s by %i days to %s", (date, dayCount, expected) => {
      expect(addDays(date, dayCount)).toBe(expected);
    });

    it.each([
      [2, "2027-03-13", "2027-03-15"],
      [-1, "2027-03-02", "2027-03-01"],
    ])("counts %i days from %s to %s", (expected, startDate, endDate) => {
      expect(countDaysBetween(startDate, endDate)).toBe(expected);
    });

    it.each([
      ["2027-02-27", "2027-03-01", ["2027-02-27", "2027-02-28", "2027-03-01"]],
      ["2027-03-02", "2027-03-02", ["2027-03-02"]],
      ["2027-03-09", "2027-03-02", []],
    ])("lists the dates from %s to %s", (startDate, endDate, expected) => {
      expect(listDates(startDate, endDate)).toEqual(expected);
    });

    it.each([
      ["2027-03-01", 1],
      ["2027-03-07", 7],
    ])("gives %s the ISO weekday %i", (date, expected) => {
      expect(getIsoWeekday(date)).toBe(expected);
    });
  },
);
