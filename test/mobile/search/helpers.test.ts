import { getFirstBookableDate, selectDate, trimDateRange } from "@/helpers/search/dateRange";
import { formatDistance } from "@/helpers/search/formatDistance";
import { removeDuplicateOffices } from "@/helpers/search/removeDuplicateOffices";

it.each([
  ["2027-03-01", { date: "2027-03-02", endDate: "2027-03-09" }],
  ["2027-03-09", { date: "2027-03-09", endDate: "2027-03-09" }],
  ["2027-03-10", null],
])("trims 2 to 9 March from %s on", (firstDate, expected) => {
  expect(trimDateRange({ date: "2027-03-02", endDate: "2027-03-09" }, firstDate)).toEqual(expected);
});

it.each([
  ["SP", "2027-03-03"],
  ["MT", "2027-03-03"],
  ["AC", "2027-03-02"],
  [null, "2027-03-02"],
] as const)("at 01:30 on 2 March in Brasília, offers uf %s the dates from %s", (uf, expected) => {
  expect(getFirstBookableDate(Date.parse("2027-03-02T04:30:00Z"), uf)).toBe(expected);
});

it("starts a new range when the second date is before the first", () => {
  const range = selectDate({ date: "2027-03-09", endDate: "2027-03-09" }, "2027-03-02");

  expect(range).toEqual({ date: "2027-03-02", endDate: "2027-03-02" });
});

it("lists an office that is on two pages once, at its first index", () => {
  const offices = removeDuplicateOffices([{ id: "a" }, { id: "b" }, { id: "a" }]);

  expect(offices).toEqual([{ id: "a" }, { id: "b" }]);
});

it.each([
  [499, "< 500 m"],
  [1240, "1.2 km"],
  [9960, "10 km"],
])("formats %d m as %s", (distanceMeters, expected) => {
  const formatter = { formatDecimal: (value, digitCount) => value.toFixed(digitCount) };

  expect(formatDistance(distanceMeters, formatter)).toBe(expected);
});
