import { getSuccessBody } from "./apiClient";

// `ownedOffice` is the `{ owner, office }` that the office factories return.

export function blockPeriods({ owner, office }, date, periods) {
  return getSuccessBody(owner.put(`/offices/${office.id}/blocks`, { days: [{ date, periods }] }));
}

export function openPeriods({ owner, office }, date, periods) {
  return getSuccessBody(owner.put(`/offices/${office.id}/openings`, { days: [{ date, periods }] }));
}

/** Every weekday is open unless `weekdays` is given. */
export function setSchedule({ owner, office }, schedule) {
  const weekdays = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, periods: ["full_day"] }));
  const body = { weekdays, closedOnHolidays: false, ...schedule };
  return getSuccessBody(owner.put(`/offices/${office.id}/schedule`, body));
}

export async function getAvailablePeriods(viewer, office, date) {
  const path = `/offices/${office.id}/availability?date=${date}&endDate=${date}`;
  const { days } = await getSuccessBody(viewer.get(path));
  return days[0].availablePeriods;
}
