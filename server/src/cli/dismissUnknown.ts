import { parseArgs } from "node:util";

import { systemClock } from "../adapters/clock";
import { dismissUnknownRecords } from "../modules/reconciliation/unknownRecords";
import { runWithDatabase } from "./runWithDatabase";

const USAGE = 'Usage: npm run operator:dismiss-unknown -- PAYMENT_INTENT_ID [--reason "TEXT"]';

await runWithDatabase(async (db) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { reason: { type: "string" } },
  });
  const [paymentIntentId] = positionals;
  if (!paymentIntentId || positionals.length > 1) throw new Error(USAGE);

  if (!(await dismissUnknownRecords(db, paymentIntentId, systemClock.now(), values.reason))) {
    throw new Error(
      `Payment ${paymentIntentId} is not listed as unknown_payment or unknown_refund`,
    );
  }
  console.log(`Dismissed the unknown records of payment ${paymentIntentId}.`);
});
