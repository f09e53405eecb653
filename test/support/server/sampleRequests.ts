import { endpoints } from "@meumocho/contracts";
import { z } from "zod";

import { createAuthenticator } from "../../fakes/authenticator";
import { getSuccessBody } from "../factories/apiClient";
import { createRequestedSeries } from "../factories/bookings";
import { buildOfficeBody } from "../factories/offices";
import { createRepliedReview } from "../factories/reviews";
import { createSlotAlert } from "../factories/slotAlerts";
import {
  buildSignUpBody,
  createDentist,
  createOwner,
  createUser,
  reauthenticate,
} from "../factories/users";
import { addPasskey } from "./passkeys";

const BOTH_ROLES = { roles: ["dentist", "advertiser"], cro: "123456", croUf: "SP" };
const CREDENTIAL = createAuthenticator().createAssertion({ challenge: "Y2hhbGxlbmdl" });

/** One of every resource, shared by an owner and a dentist, and a user unrelated to both. */
export async function createSampleResources(server) {
  const owner = await createOwner(server, BOTH_ROLES);
  const dentist = await createDentist(server, BOTH_ROLES);
  const { office, review } = await createRepliedReview(server, { owner, dentist });
  const { series } = await createRequestedSeries(server, { owner, dentist, office });
  for (const user of [owner, dentist]) {
    await reauthenticate(user);
  }
  await getSuccessBody(dentist.post(`/offices/${office.id}/block-owner`));
  const slotAlert = await createSlotAlert(dentist, office, series.bookings[0].slots[0]);
  const getFirstId = async (path) => (await getSuccessBody(dentist.get(path))).items[0].id;

  return {
    owner,
    dentist,
    unrelatedUser: await createUser(server, {
      ...BOTH_ROLES,
      fullName: "Beatriz Rocha",
      phone: "+5521998760000",
    }),
    office,
    booking: series.bookings[0],
    /** By the path segment that precedes the parameter. */
    parameterValues: {
      "offices/:id": office.id,
      "favourites/:id": office.id,
      "media/:mediaId": office.media[0].id,
      "media/:key": office.media[0].url.split("/").at(-1),
      "bookings/:id": series.bookings[0].id,
      "booking-series/:id": series.id,
      "reviews/:id": review.id,
      "notifications/:id": await getFirstId("/notifications"),
      "user-blocks/:id": await getFirstId("/me/user-blocks"),
      "slot-alerts/:id": slotAlert.id,
      "trusted-dentists/:dentistId": dentist.id,
      "roles/:role": "advertiser",
      "passkeys/:id": (await addPasskey(dentist)).id,
    },
  };
}

/** A valid value for every request field, by field name. */
function buildFieldValues({ office, booking }) {
  const date = "2027-04-06";
  return {
    ...buildSignUpBody({ ...BOTH_ROLES, fullName: "Beatriz Rocha", phone: "+5521998760000" }),
    ...buildOfficeBody({
      street: "Rua Augusta",
      lat: -23.55,
      lng: -46.65,
      arrivalInstructions: "Toque a campainha.",
    }),
    taxId: "52998224725",
    language: "en",
    deviceTimeZone: "America/Sao_Paulo",
    preferredRole: "dentist",
    isPushEnabled: true,
    isEmailEnabled: true,
    areRemindersEnabled: true,
    refreshToken: "family.secret",
    token: "unknown",
    code: "12345678",
    credential: CREDENTIAL,
    deviceName: "iPhone",
    pushId: "push-1",
    platform: "ios",
    message: "TypeError",
    stack: "at render",
    appVersion: "1.0.0",
    nickname: "Sala 2",
    status: "published",
    priceChanges: { morning: 18_000 },
    equipmentChanges: { parking: true },
    scheduleChanges: { periods: [{ weekday: 7, period: "evening", isOpen: false }] },
    mediaIds: office.media.map((media) => media.id),
    days: [{ date, periods: ["evening"] }],
    keepBookings: true,
    periods: ["evening"],
    isBlocked: true,
    isOpen: true,
    weekdays: [{ weekday: 2, periods: ["morning"] }],
    closedOnHolidays: true,
    officeId: office.id,
    slots: [{ date, period: "morning" }],
    expectedSlots: booking.slots.map((slot) => ({ date: slot.date, period: slot.period })),
    method: "pix",
    isSeries: false,
    expectedTotalCents: 22_000,
    expectedRefundCents: 22_000,
    amountCents: 5_000,
    blockSlots: true,
    stars: 4,
    text: "Texto",
    reason: "other",
    q: "paulista",
    maxPriceCents: 50_000,
    sort: "price",
    date,
    endDate: date,
    month: "2027-03",
    year: 2027,
    period: "morning",
    north: -23,
    south: -24,
    east: -46,
    west: -47,
    role: "advertiser",
    segment: "upcoming",
    limit: 20,
    cursor: "",
  };
}

function buildRequestPart(schema, fieldValues) {
  const { properties } = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  // `year` and `month` exclude each other.
  const names = Object.keys(properties).filter((name) => name !== "month" || !properties.year);
  return Object.fromEntries(
    names.map((name) => {
      if (!(name in fieldValues)) throw new Error(`buildFieldValues has no value for "${name}"`);
      return [name, fieldValues[name]];
    }),
  );
}

/** A request that passes validation and uses every field that the endpoint declares. */
export function buildSampleRequest(endpointName, resources) {
  const { path, query, body } = endpoints[endpointName];
  const fieldValues = buildFieldValues(resources);
  const parameters = [...path.matchAll(/[\w-]+\/:(\w+)/g)];
  return {
    params: Object.fromEntries(
      parameters.map(([segments, name]) => [name, resources.parameterValues[segments]]),
    ),
    query: query && buildRequestPart(query, fieldValues),
    body: body && buildRequestPart(body, fieldValues),
  };
}

export function sendEndpointRequest(client, endpointName, { params, query, body }) {
  const { method, path } = endpoints[endpointName];
  const filledPath = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const url = `${filledPath}?${new URLSearchParams(query)}`;
  return body === undefined ? client[method](url) : client[method](url, body);
}
