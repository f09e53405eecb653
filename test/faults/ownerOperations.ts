import { countOperation } from "./report";
import { sendWithRetries } from "./retryingClient";

// The traffic never undoes these writes, so the audit expects every acknowledged one.

/** Blocks the slot of one of the checkout's bookings, which keeps it until it ends or moves. */
export async function blockBookedSlot(client, { bookings, office, owner }) {
  const [{ date, period }] = client.random.sampleItem(bookings).slots;
  const body = { date, endDate: date, periods: [period], isBlocked: true };
  const { ok } = await sendWithRetries(
    client,
    owner,
    "PATCH",
    `/offices/${office.id}/blocks`,
    body,
  );
  countOperation(client, "block a booked slot");
  if (ok) client.run.acknowledged.blocks.push({ officeId: office.id, date, period });
}

export async function openSlot(client, { office, owner }, { date, period }) {
  const path = `/offices/${office.id}/openings`;
  const body = { date, periods: [period], isOpen: true };
  const { ok } = await sendWithRetries(client, owner, "PATCH", path, body);
  countOperation(client, "open a closed slot");
  if (ok) client.run.acknowledged.openings.push({ officeId: office.id, date, period });
}

export async function trustDentist(client, { dentist, owner }) {
  const { ok } = await sendWithRetries(client, owner, "PUT", `/me/trusted-dentists/${dentist.id}`);
  countOperation(client, "trust a dentist");
  if (ok) client.run.acknowledged.trusts.push({ dentist, owner });
}
