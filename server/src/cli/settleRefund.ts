// Records a refund that the operator paid without the provider. It needs the server's settings,
// because it first asks the provider whether the refund was made there.
import { parseArgs } from "node:util";

import { formatMoney, idField } from "@meumocho/contracts";

import { closeDependencies } from "../dependencies";
import { settleRefundManually } from "../modules/reconciliation/manualSettlement";
import { openProductionDependencies, readProductionConfig } from "../productionDependencies";

const USAGE =
  'Usage: npm run operator:settle-refund -- BOOKING_ID [--whole-payment] --reason "TEXT"';

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { reason: { type: "string" }, "whole-payment": { type: "boolean" } },
  });
  const { data: bookingId } = idField.safeParse(positionals[0]);
  const reason = values.reason?.trim();
  if (!bookingId || !reason || positionals.length > 1) throw new Error(USAGE);

  const scope = values["whole-payment"] ? "payment" : "booking";
  const dependencies = await openProductionDependencies(await readProductionConfig(process.env));
  const amountCents = await settleRefundManually(dependencies, bookingId, reason, scope).finally(
    () => closeDependencies(dependencies),
  );
  const subject = scope === "payment" ? "the payment of booking" : "booking";
  console.log(
    `Recorded ${formatMoney(amountCents, "en")} as refunded for ${subject} ${bookingId}.`,
  );
} catch (error) {
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
// The deployer's adapters can keep connections open.
process.exit();
