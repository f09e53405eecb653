import { parseArgs } from "node:util";

import { formatMoney, idField } from "@meumocho/contracts";
import { z } from "zod";

import { systemClock } from "../adapters/clock";
import { assignRefundManually } from "../modules/reconciliation/manualAssignment";
import { runWithDatabase } from "./runWithDatabase";

const USAGE =
  'Usage: npm run operator:assign-refund -- BOOKING_ID [--amount-cents POSITIVE_INTEGER] [--reason "TEXT"]';

const requestSchema = z.object({
  bookingId: idField,
  // Digits only: Number() would read "22.000" as 22.
  amountCents: z
    .string()
    .regex(/^[1-9]\d*$/)
    .transform(Number)
    .optional(),
  reason: z.string().trim().optional(),
});

await runWithDatabase(async (db) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "amount-cents": { type: "string" }, reason: { type: "string" } },
  });
  const { data: request } = requestSchema.safeParse({
    bookingId: positionals[0],
    amountCents: values["amount-cents"],
    reason: values.reason,
  });
  if (!request || positionals.length > 1) throw new Error(USAGE);

  const { assignedCents, unassignedCents } = await assignRefundManually(
    db,
    request,
    systemClock.now(),
  );
  console.log(
    `Assigned ${formatMoney(assignedCents, "en")} to booking ${request.bookingId}. Still unassigned: ${formatMoney(unassignedCents, "en")}.`,
  );
});
