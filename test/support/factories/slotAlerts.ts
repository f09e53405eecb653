import { getSuccessBody } from "./apiClient";
import { blockPeriods } from "./availability";
import { createPublishedOffice } from "./offices";
import { createDentist } from "./users";

export function createSlotAlert(dentist, office, slot) {
  return getSuccessBody(dentist.post(`/offices/${office.id}/slot-alerts`, slot));
}

export async function listSlotAlerts(dentist) {
  return (await getSuccessBody(dentist.get("/me/slot-alerts"))).items;
}

/** A dentist's alert on `slot`, which the owner has blocked. */
export async function createBlockedSlotAlert(server, slot) {
  const [{ owner, office }, dentist] = await Promise.all([
    createPublishedOffice(server),
    createDentist(server),
  ]);
  await blockPeriods({ owner, office }, slot.date, [slot.period]);
  return { owner, office, dentist, alert: await createSlotAlert(dentist, office, slot) };
}
