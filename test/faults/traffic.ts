import { createRandom } from "../support/random";
import {
  changeBooking,
  changeCheckout,
  createCheckout,
  payCheckout,
  refundAsOwner,
  refundExternally,
  rescheduleBooking,
  reverseRefund,
  runBookingCommand,
  uploadPhoto,
} from "./operations";
import { blockBookedSlot, trustDentist } from "./ownerOperations";

/** Polling finds a payment whose webhook was lost within about this long. */
const POLLING_DELAY_MS = 20_000;

const RESCHEDULE_ANSWERS = [
  ["reschedule_accepted"],
  ["reschedule_accepted"],
  ["reschedule_accepted", "reschedule_declined"],
  ["reschedule_accepted", "reschedule_withdrawn"],
  ["reschedule_declined"],
  [],
];

async function runExternalRefundScenario(client, checkout) {
  await refundExternally(client, checkout);
  if (checkout.seriesId && client.random.sampleBoolean(0.7)) {
    await runBookingCommand(client, checkout, "assign-refund");
  }
  if (client.random.sampleBoolean(0.3)) await reverseRefund(client, checkout);
}

async function continueAfterPayment(client, checkout) {
  const { random } = client;
  const answer = random.sampleBoolean(0.7) ? "owner_accepted" : "owner_declined";
  await Promise.all([
    changeCheckout(client, checkout, answer),
    random.sampleBoolean(0.15) && changeBooking(client, checkout, "dentist_cancelled"),
  ]);
  if (answer === "owner_declined") return;
  await Promise.all([
    random.sampleBoolean(0.4) &&
      rescheduleBooking(client, checkout, random.sampleItem(RESCHEDULE_ANSWERS)),
    random.sampleBoolean(0.3) && changeBooking(client, checkout, "dentist_cancelled"),
    random.sampleBoolean(0.2) && changeBooking(client, checkout, "owner_cancelled"),
    checkout.seriesId &&
      random.sampleBoolean(0.3) &&
      changeCheckout(client, checkout, random.sampleItem(["dentist_cancelled", "owner_cancelled"])),
    random.sampleBoolean(0.15) && blockBookedSlot(client, checkout),
    random.sampleBoolean(0.15) && trustDentist(client, checkout),
    random.sampleBoolean(0.15) && Promise.all([1, 2, 3].map(() => refundAsOwner(client, checkout))),
    random.sampleBoolean(0.15) &&
      runBookingCommand(
        client,
        checkout,
        "refund-booking",
        ...random.sampleItem([[], ["--amount-cents=500"]]),
      ),
    random.sampleBoolean(checkout.seriesId ? 0.7 : 0.15) &&
      runExternalRefundScenario(client, checkout),
  ]);
}

async function runCheckoutScenario(client) {
  const { random } = client;
  const checkout = await createCheckout(client, { isSeries: random.sampleBoolean(0.2) });
  if (!checkout) return;

  const isAbandoned = random.sampleBoolean(0.03);
  if (isAbandoned) return;

  const isCancelledUnpaid = random.sampleBoolean(0.15);
  if (isCancelledUnpaid) {
    await changeBooking(client, checkout, "dentist_cancelled");
    const isPaidLate = random.sampleBoolean(0.4);
    if (isPaidLate) {
      await payCheckout(client, checkout, { webhookCount: random.sampleInteger(0, 1) });
    }
    return;
  }

  const webhookCount = random.sampleItem([0, 1, 1, 1, 2]);
  await payCheckout(client, checkout, { webhookCount });
  if (webhookCount > 0) await continueAfterPayment(client, checkout);
  else client.deferredCheckouts.push({ ...checkout, resumeAt: Date.now() + POLLING_DELAY_MS });
}

/** One client's traffic, until the run has had all of its operations and all of its faults. */
export async function runClient(run, clientIndex: number) {
  const random = createRandom(`${run.options.seed} client ${clientIndex}`);
  const client = { run, random, deferredCheckouts: [] };
  while (run.operationCount < run.options.operations || run.isInjectingFaults) {
    if (client.deferredCheckouts[0]?.resumeAt <= Date.now()) {
      await continueAfterPayment(client, client.deferredCheckouts.shift());
    } else if (random.sampleBoolean(run.isStorageFailing ? 0.3 : 0.03)) {
      await uploadPhoto(client);
    } else {
      await runCheckoutScenario(client);
    }
  }
}
