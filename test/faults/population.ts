import { ISO_WEEKDAYS } from "@meumocho/contracts";

import { setSchedule } from "../support/factories/availability";
import { getFutureDate } from "../support/factories/bookings";
import { confirmEmail } from "../support/factories/emailCodes";
import { createPublishedOffice } from "../support/factories/offices";
import { createDentist } from "../support/factories/users";

/** No office's schedule has this ISO weekday, so a booking on it needs an opening. */
export const CLOSED_WEEKDAY = 7;

const MIN_OFFICE_COUNT = 8;
const OPERATIONS_PER_OFFICE = 400;
const OPERATIONS_PER_DENTIST = 100;
const EMAIL_RECIPIENT_COUNT = 10;

async function createItems(count, create) {
  const items = [];
  while (items.length < count) items.push(await create());
  return items;
}

/** Enough offices and dentists that free slots and unpaid checkouts last for the whole run. */
export async function createPopulation(devServer, { clients, operations }) {
  const ownedOffices = await createItems(
    MIN_OFFICE_COUNT + operations / OPERATIONS_PER_OFFICE,
    () =>
      createPublishedOffice(devServer, {
        // Amounts whose fee needs rounding.
        prices: [
          { period: "morning", priceCents: 2_005 },
          { period: "afternoon", priceCents: 19_999 },
          { period: "evening", priceCents: 25_054 },
          { period: "full_day", priceCents: 43_333 },
        ],
      }),
  );
  const weekdays = ISO_WEEKDAYS.filter((weekday) => weekday !== CLOSED_WEEKDAY).map((weekday) => ({
    weekday,
    periods: ["full_day"],
  }));
  for (const ownedOffice of ownedOffices) await setSchedule(ownedOffice, { weekdays });
  const dentists = await createItems(2 * clients + operations / OPERATIONS_PER_DENTIST, () =>
    createDentist(devServer),
  );
  // Only a confirmed address receives notifications.
  for (const dentist of dentists.slice(0, EMAIL_RECIPIENT_COUNT)) {
    await confirmEmail(devServer, dentist);
  }
  devServer.smtpServer.emails.length = 0;
  // Even a run that is shorter than an access token's lifetime then refreshes tokens.
  for (const { session } of dentists) session.accessToken = "expired";
  // The first dates are inside the 48 hours in which a cancellation refunds nothing.
  return { ownedOffices, dentists, firstDate: await getFutureDate(devServer, 2) };
}
