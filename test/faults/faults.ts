import { setTimeout } from "node:timers/promises";

import { setProviderBehaviour } from "../fakes/paymentProvider/state";
import { createRandom } from "../support/random";
import { sendMessage, startInstance } from "./instances";

const GATEWAY_METHODS = ["createPayment", "createRefund", "getPayment", "cancelPayment"];
/** Null is a kill at an arbitrary instant. */
const KILL_POINTS = [...GATEWAY_METHODS, null];
const MAX_FAULT_WAIT_MS = 60_000;

async function waitUntil(condition, timeoutMs = Infinity) {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms: ${condition}`);
    await setTimeout(20);
  }
}

function waitForProgress(run, fraction) {
  return waitUntil(() => run.operationCount >= fraction * run.options.operations);
}

/** Waits until `failureCount` more requests have failed with `detail`. */
function waitForFailures(run, detail, failureCount) {
  const countFailures = () => run.failureDetails.filter((text) => text.includes(detail)).length;
  const expectedCount = countFailures() + failureCount;
  return waitUntil(() => countFailures() >= expectedCount, MAX_FAULT_WAIT_MS);
}

function broadcastMessage(run, message) {
  for (const instance of run.instances) sendMessage(instance, message);
}

async function failDatabase(run, mode, minDurationMs) {
  run.deployment.databaseProxy.setMode(mode);
  await Promise.all([setTimeout(minDurationMs), waitForFailures(run, "database", 5)]);
  run.deployment.databaseProxy.setMode("forward");
}

async function failStorage(run, storageErrorCode) {
  run.isStorageFailing = true;
  // Repeated, because an instance can restart in the meantime.
  const timer = setInterval(() => broadcastMessage(run, { storageErrorCode }), 50);
  await waitForFailures(run, "Media storage", 2).finally(() => clearInterval(timer));
  broadcastMessage(run, { storageErrorCode: null });
  run.isStorageFailing = false;
}

async function failSmtp({ deployment: { devServer } }) {
  devServer.smtpServer.setAvailable(false);
  await setTimeout(3_000);
  devServer.smtpServer.setAvailable(true);
}

async function failProvider(run) {
  const { provider } = run.deployment.devServer;
  await setProviderBehaviour(provider, { losesResponses: true });
  await setTimeout(2_000);
  await setProviderBehaviour(provider, { losesResponses: false });
}

async function setRefundOutcome(run, refundOutcome) {
  const { provider } = run.deployment.devServer;
  await setProviderBehaviour(provider, { refundOutcome });
  await setTimeout(2_000);
  await setProviderBehaviour(provider, { refundOutcome: "succeeded" });
}

function armProviderTimeouts(run, effect) {
  // One call of each method, spread over the instances.
  for (const [index, method] of GATEWAY_METHODS.entries()) {
    sendMessage(run.instances[index % run.instances.length], { gatewayFault: { method, effect } });
  }
}

const OUTAGES = {
  "database: all connections dropped": (run) => run.deployment.databaseProxy.dropConnections(),
  "storage: disk full": (run) => failStorage(run, "ENOSPC"),
  "database: commit responses lost": (run) => failDatabase(run, "loseCommitResponse", 500),
  "SMTP: down": failSmtp,
  "database: down": (run) => failDatabase(run, "reset", 2_000),
  "provider: all responses lost": failProvider,
  "storage: down": (run) => failStorage(run, "EIO"),
  "database: black hole": (run) => failDatabase(run, "blackHole", 7_000),
  "provider: refunds stay pending": (run) => setRefundOutcome(run, "pending"),
  "provider: refunds fail": (run) => setRefundOutcome(run, "failed"),
};

/** Injects every outage once for each cycle of KILL_POINTS, spread evenly over the operations. */
export async function injectOutages(run) {
  const roundCount = Math.ceil(run.options.kills / KILL_POINTS.length);
  const names = Array.from({ length: roundCount }, () => Object.keys(OUTAGES)).flat();
  for (const [index, name] of names.entries()) {
    await waitForProgress(run, (index + 1) / (names.length + 1));
    if (index % 4 === 0) {
      armProviderTimeouts(run, index % 8 === 0 ? "timeoutAfter" : "timeoutBefore");
    }
    await OUTAGES[name](run);
    run.report.count("Other faults", name);
  }
}

/** Kills and restarts one instance at a time. Kills overlap the outages. */
export async function injectKills(run) {
  const { kills, seed } = run.options;
  const random = createRandom(`${seed} kills`);
  for (let killIndex = 0; killIndex < kills; killIndex += 1) {
    await waitForProgress(run, (killIndex + 1) / (kills + 1));
    const instanceIndex = random.sampleInteger(0, run.instances.length - 1);
    const instance = run.instances[instanceIndex];
    const method = KILL_POINTS[killIndex % KILL_POINTS.length];
    if (method) sendMessage(instance, { gatewayFault: { method, effect: "killAfter" } });
    else instance.child.kill("SIGKILL");

    await instance.exit;
    run.report.count(
      "Kills",
      method ? `between ${method} and its commit` : "at an arbitrary instant",
    );
    await startInstance(run, instanceIndex);
  }
}
