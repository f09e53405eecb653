import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { assignRefundManually } from "@meumocho/server/modules/reconciliation/manualAssignment";

import { runDueJobs } from "../factories/clock";

/** Runs a script of server/src/cli, with DATABASE_URL as its only environment variable. */
export function runOperatorScript(server, fileName, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", `server/src/cli/${fileName}`, ...commandArguments],
    {
      cwd: path.join(import.meta.dirname, "../../.."),
      env: { DATABASE_URL: server.dependencies.config.DATABASE_URL },
    },
  );
}

export async function selectOperatorView(server, viewName) {
  return (await server.dependencies.pool.query(`select * from operator.${viewName}`)).rows;
}

/** Does what `operator:assign-refund` does, and runs the jobs that follow it. */
export async function assignRefund(server, booking, amountCents?: number) {
  const request = { bookingId: booking.id, amountCents };
  await assignRefundManually(server.dependencies.db, request, server.clock.now());
  await runDueJobs(server);
}

/** Assigns each unassigned refund to the earliest dates that it fits, without running jobs. */
export async function assignAllRefunds(server) {
  for (;;) {
    const [refund] = await selectOperatorView(server, "unassigned_refunds");
    if (!refund) return;
    const [bookingId] = Object.values<string>(refund.booking_id_by_date);
    await assignRefundManually(server.dependencies.db, { bookingId }, server.clock.now());
  }
}
