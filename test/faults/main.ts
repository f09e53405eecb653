// Runs traffic against two production instances while faults are injected, then audits the result.
import { parseArgs } from "node:util";

import { HOUR_MS } from "@meumocho/server/time/durations";
import { z } from "zod";

import { settlePendingRefunds } from "../fakes/paymentProvider/refunds";
import { createDeployment } from "../support/production/deployment";
import { assignAllRefunds } from "../support/server/operator";
import { auditRun, countTotals } from "./audit";
import { injectKills, injectOutages } from "./faults";
import { startInstance } from "./instances";
import { createPopulation } from "./population";
import { createReport } from "./report";
import { runClient } from "./traffic";

function readOptions() {
  const { values } = parseArgs({
    options: {
      operations: { type: "string", default: "1000" },
      kills: { type: "string", default: "5" },
      clients: { type: "string", default: "16" },
      seed: { type: "string", default: "1" },
    },
  });
  return z.record(z.string(), z.coerce.number().int().min(1)).parse({ ...values });
}

async function runTrafficWithFaults(run) {
  await Promise.all([startInstance(run, 0), startInstance(run, 1)]);
  await Promise.all([
    Promise.all([injectKills(run), injectOutages(run)]).then(() => (run.isInjectingFaults = false)),
    ...Array.from({ length: run.options.clients }, (_, index) => runClient(run, index)),
  ]);
  await Promise.all(run.instances.map((instance) => instance.sendSignal("SIGTERM")));
}

/** The production clock cannot be moved, so the dev server runs the remaining deadlines and retries. */
async function settleRemainingWork(devServer) {
  const { clock, dependencies, jobRunner, provider } = devServer;
  const { jobQueue, pool } = dependencies;
  // pg-boss times out the jobs of a killed instance by the database's clock.
  await pool.query("update pgboss.job set started_on = started_on - interval '1 hour'");
  await jobQueue.expire();
  await settlePendingRefunds(provider, "succeeded");
  // Past every hold and retry, then past every response deadline.
  for (const hours of [1, 25]) {
    await clock.advance(hours * HOUR_MS);
    await jobRunner.runDueJobs();
  }
  await assignAllRefunds(devServer);
  await jobRunner.runDueJobs();
}

const options = readOptions();
console.log("Running with", options);
const startTime = Date.now();
const deployment = await createDeployment();
const run = {
  options,
  deployment,
  population: undefined,
  instances: [],
  report: createReport(),
  acknowledged: { blocks: [], bookings: [], events: [], media: [], openings: [], trusts: [] },
  /** The `detail` of each 503 response, for `waitForFailures`. */
  failureDetails: [],
  operationCount: 0,
  checkoutCount: 0,
  isInjectingFaults: true,
  isStorageFailing: false,
};

try {
  run.population = await createPopulation(deployment.devServer, options);
  await runTrafficWithFaults(run);
  await settleRemainingWork(deployment.devServer);
  run.report.violations.push(...(await auditRun(run)));
  await countTotals(run);
} catch (error) {
  run.report.violations.push(`the run did not finish: ${error.stack}`);
}
await Promise.all(run.instances.map((instance) => instance.sendSignal("SIGKILL")));
await deployment.stop();

run.report.print();
console.log(
  `\n${run.operationCount} operations in ${Math.round((Date.now() - startTime) / 1000)} s`,
);
// After a failure, clients can still be retrying.
process.exit(run.report.violations.length === 0 ? 0 : 1);
