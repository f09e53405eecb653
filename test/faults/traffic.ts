import {
  answerCheckout,
  changeBooking,
  createCheckout,
  payCheckout,
  uploadPhoto,
} from "./operations";
import { createRandom } from "./random";

/** Polling finds a payment whose webhook was lost within about this long. */
const POLLING_DELAY_MS = 20_000;

async function continueAfterPayment(client, checkout) {
  const { random } = client;
  const answer = random.drawBoolean(70) ? "owner_accepted" : "owner_declined";
  await Promise.all([
    answerCheckout(client, checkout, answer),
    random.drawBoolean(15) && changeBooking(client, checkout, "dentist_cancelled"),
  ]);
  if (answer === "owner_declined") return;
  await Promise.all([
    random.drawBoolean(30) && changeBooking(client, checkout, "dentist_cancelled"),
    random.drawBoolean(20) && changeBooking(client, checkout, "owner_cancelled"),
  ]);
}

async function runCheckoutScenario(client) {
  const { random } = client;
  const checkout = await createCheckout(client, { isSeries: random.drawBoolean(20) });
  if (!checkout) return;

  const isAbandoned = random.drawBoolean(3);
  if (isAbandoned) return;

  const isCancelledUnpaid = random.drawBoolean(15);
  if (isCancelledUnpaid) {
    await changeBooking(client, checkout, "dentist_cancelled");
    const isPaidLate = random.drawBoolean(40);
    if (isPaidLate) await payCheckout(client, checkout, { webhookCount: random.drawInteger(2) });
    return;
  }

  const webhookCount = random.drawItem([0, 1, 1, 1, 2]);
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
    } else if (random.drawBoolean(run.isStorageFailing ? 30 : 3)) {
      await uploadPhoto(client);
    } else {
      await runCheckoutScenario(client);
    }
  }
}
