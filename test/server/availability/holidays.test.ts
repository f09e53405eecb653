import { listDates } from "@meumocho/contracts";
import { getHolidayName } from "@meumocho/server/modules/availability/holidays";
import { describe, expect, it } from "vitest";

describe("getHolidayName", () => {
  it("knows the 10 national holidays of 2027", () => {
    const holidays = listDates("2027-01-01", "2027-12-31").filter(getHolidayName);

    expect(holidays.map((date) => date.slice(5)).join(" ")).toBe(
      "01-01 03-26 04-21 05-01 09-07 10-12 11-02 11-15 11-20 12-25",
    );
  });

  it("moves Good Friday to 14 April in 2028", () => {
    expect(getHolidayName("2028-04-14")).toBe("Sexta-feira Santa");
  });

  it.each([
    ["Carnival", "2027-02-09"],
    ["Easter Sunday", "2027-03-28"],
    ["Corpus Christi", "2027-05-27"],
  ])("returns null for %s, which is not a national holiday", (_name, date) => {
    expect(getHolidayName(date)).toBeNull();
  });
});
