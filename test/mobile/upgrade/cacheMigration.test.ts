import { endpoints, officeCardSchema } from "@meumocho/contracts";

import { migrateCache } from "@/api/cacheMigration";

import dentistStorage from "./fixtures/0.1.0/dentist.json";
import ownerStorage from "./fixtures/0.1.0/owner.json";

// 0.1.0 did not save the period of a card's price.
const savedSearchSchema = endpoints.searchOffices.response.extend({
  items: officeCardSchema.omit({ lowestPricePeriod: true }).array(),
});

function listMigratedResponses(keyPrefix) {
  return [dentistStorage, ownerStorage]
    .flatMap(({ queryCache }) => migrateCache(JSON.parse(queryCache)).clientState.queries)
    .filter(({ queryKey }) => queryKey.slice(0, 2).join("/") === keyPrefix)
    .flatMap(({ state }) => state.data.pages ?? [state.data]);
}

it.each([
  ["bookings/list", endpoints.listBookings.response],
  ["bookings/detail", endpoints.getBooking.response],
  ["bookings/earnings", endpoints.getEarnings.response],
  ["notifications/inbox", endpoints.listNotifications.response],
  ["notifications/badges", endpoints.getBadges.response],
  ["offices/search", savedSearchSchema],
  ["offices/favourites", endpoints.listFavourites.response],
  ["offices/detail", endpoints.getOffice.response],
  ["offices/reviews", endpoints.listOfficeReviews.response],
  ["offices/ownPages", endpoints.listOwnOffices.response],
  ["offices/calendar", endpoints.getOfficeCalendar.response],
])("migrates the %s queries of 0.1.0 to today's response schema", (keyPrefix, schema) => {
  const responses = listMigratedResponses(keyPrefix);

  const { error } = schema.array().nonempty().safeParse(responses);

  expect(error?.issues[0]).toBeUndefined();
});
