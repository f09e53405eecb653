import { getSuccessBody } from "../factories/apiClient";
import { createCompletedBooking, getFutureDate } from "../factories/bookings";
import { createDraftOffice, createPublishedOffice, uploadPhotos } from "../factories/offices";
import { createRepliedReview } from "../factories/reviews";
import { createSlotAlert } from "../factories/slotAlerts";
import { createOwner, PASSWORD, reauthenticate } from "../factories/users";
import { addPasskey } from "./passkeys";

const PROFILE = {
  fullName: "Zuleica Quintanilha",
  email: "zq.odonto@example.com",
  phone: "+5592998877665",
  cro: "987654",
  croUf: "AM",
};
const TAX_ID = "52998224725";
const SIGNED_TEXT = "Dra. Zuleica, WhatsApp 998877665";

/** Each identifies the account. The CRO is delimited, because 6 digits can occur in a UUID. */
export const PERSONAL_VALUES = [
  "Zuleica",
  "Quintanilha",
  "zq.odonto",
  "998877665",
  ",987654,",
  TAX_ID,
];

async function createOwnerRecords(server, owner) {
  const texts = {
    title: SIGNED_TEXT,
    nickname: "Sala da Zuleica",
    description: SIGNED_TEXT,
    rules: SIGNED_TEXT,
    arrivalInstructions: SIGNED_TEXT,
    complement: SIGNED_TEXT,
  };
  const { office: draft } = await createDraftOffice(server, { owner, ...texts });
  await uploadPhotos(owner, draft.id, 1);
  const { office } = await createPublishedOffice(server, { owner, ...texts });
  const days = [{ date: await getFutureDate(server, 30), periods: ["morning"] }];
  await getSuccessBody(owner.put(`/offices/${office.id}/blocks`, { days }));
  await getSuccessBody(owner.put(`/offices/${office.id}/openings`, { days }));
  const parties = await createRepliedReview(server, { owner, office, replyText: SIGNED_TEXT });
  await getSuccessBody(owner.put(`/me/trusted-dentists/${parties.dentist.id}`));
  await getSuccessBody(owner.post("/me/calendar-feed"));
  await getSuccessBody(parties.dentist.post(`/offices/${office.id}/block-owner`));
  return parties;
}

async function createDentistRecords(server, dentist) {
  const parties = await createCompletedBooking(server, { dentist });
  const { booking, office } = parties;
  await getSuccessBody(
    dentist.post(`/bookings/${booking.id}/review`, { stars: 4, text: SIGNED_TEXT }),
  );
  await getSuccessBody(dentist.put(`/me/favourites/${office.id}`));
  await createSlotAlert(dentist, office, {
    date: await getFutureDate(server, 30),
    period: "morning",
  });
  await getSuccessBody(
    dentist.post(`/offices/${office.id}/report`, { reason: "other", text: SIGNED_TEXT }),
  );
  await getSuccessBody(dentist.post(`/offices/${office.id}/block-owner`));
  return parties;
}

/**
 * A recently authenticated user with both roles, a row in every table, and their name in every
 * text.
 */
export async function createFullAccount(server) {
  const client = await createOwner(server, { ...PROFILE, roles: ["dentist", "advertiser"] });
  await getSuccessBody(client.patch("/me", { taxId: TAX_ID }));
  await getSuccessBody(client.post("/devices", { pushId: "push-zuleica", platform: "ios" }));
  await addPasskey(client, { deviceName: "iPhone de Zuleica" });
  const asOwner = await createOwnerRecords(server, client);
  const asDentist = await createDentistRecords(server, client);
  await reauthenticate(client);
  await getSuccessBody(client.patch("/me", { email: "zuleica@example.com" }));
  await getSuccessBody(client.put("/me/password", { password: PASSWORD }));
  return { client, asOwner, asDentist };
}
