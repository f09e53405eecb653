import { runOperatorCommand } from "../../../dev/server/operatorCommands";
import { runDueJobs } from "../factories/clock";
import { NPM_RUN_COMMAND, spawnProcess } from "../production/serverProcess";

export { runOperatorCommand };

/** Runs an operator command through npm, with DATABASE_URL as its only setting. */
export function spawnOperatorCommand({ dependencies }, name, ...commandArguments) {
  const command = [...NPM_RUN_COMMAND, `operator:${name}`, "--"];
  const { DATABASE_URL } = dependencies.config;
  return spawnProcess({ DATABASE_URL }, [...command, ...commandArguments]);
}

export async function selectOperatorView(server, viewName) {
  return (await server.dependencies.pool.query(`select * from operator.${viewName}`)).rows;
}

/** Runs `operator:assign-refund`, and then the jobs that follow it. */
export async function assignRefund(server, booking, amountCents?: number) {
  const options = amountCents === undefined ? [] : [`--amount-cents=${amountCents}`];
  await runOperatorCommand(server, "assign-refund", booking.id, ...options);
  await runDueJobs(server);
}

/** Assigns each unassigned refund to the earliest dates that it fits, without running jobs. */
export async function assignAllRefunds(server) {
  for (;;) {
    const [refund] = await selectOperatorView(server, "unassigned_refunds");
    if (!refund) return;
    const [bookingId] = Object.values<string>(refund.booking_id_by_date);
    await runOperatorCommand(server, "assign-refund", bookingId);
  }
}
