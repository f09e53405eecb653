// The test server's today is Monday, 1 March 2027.
import { createPublishedOffice } from "../factories/offices";
import { createDentist } from "../factories/users";
import { pressControl } from "./interactions";
import { renderApp } from "./renderApp";

/** Opens a new office as a new dentist who has searched for `date`. */
export async function openNewOffice(server: { url: string }, date = "2027-03-09") {
  const [ownedOffice, dentist] = await Promise.all([
    createPublishedOffice(server),
    createDentist(server),
  ]);
  const route = `/offices/${ownedOffice.office.id}?date=${date}`;
  const device = await renderApp(server, { signedInAs: dentist, route });
  return { ...ownedOffice, dentist, device, route };
}

/** From Office detail to Checkout, with these periods of the calendar's date. */
export async function bookPeriods(...periodNames: string[]) {
  for (const periodName of periodNames) await pressControl(periodName, "checkbox");
  await pressControl("Book");
}

export async function submitPayment(methodName = "Pix") {
  await pressControl("Continue to payment");
  await pressControl(methodName, "radio");
  await pressControl(/^Pay R\$/);
}

export async function fetchUpcomingBookings(dentist) {
  return (await dentist.get("/bookings?segment=upcoming")).body.items;
}
