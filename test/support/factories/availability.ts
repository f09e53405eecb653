import { getSuccessBody } from "./apiClient";

// `ownedOffice` is the `{ owner, office }` that the office factories return.

export function blockPeriods({ owner, office }, date, periods, { keepBookings } = {}) {
  const body = { days: [{ date, periods }], keepBookings };
  return getSuccessBody(owner.put(`/offices/${office.id}/blocks`, body));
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

/** The entry of a base period in the owner's calendar. */
export async function fetchCalendarPeriod({ owner, office }, { date, period }) {
  const path = `/offices/${office.id}/calendar?month=${date.slice(0, 7)}`;
  const { days } = await getSuccessBody(owner.get(path));
  return days.find((day) => day.date === date).periods.find((entry) => entry.period === period);
}
