import { setTimeout } from "node:timers/promises";

import { startServerProcess } from "../support/production/serverProcess";

const MAX_START_ATTEMPTS = 10;

/** Starts `run.instances[index]`. Like a process manager, it retries while the database is down. */
export async function startInstance(run, index: number) {
  const settings = {
    ...run.deployment.settings,
    PAYMENT_GATEWAY_MODULE: "test/faults/faultInjectionModule.ts",
  };
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      run.instances[index] = await startServerProcess(settings);
      break;
    } catch (error) {
      if (attemptCount === MAX_START_ATTEMPTS) throw error;
      await setTimeout(500);
    }
  }

  const { child, exit } = run.instances[index];
  child.on("message", ({ triggeredFault: { effect } }) =>
    run.report.count("Other faults", `provider call: ${effect}`),
  );
  exit.then(({ code, signal, stderr }) => {
    if (code !== 0 && signal !== "SIGKILL") {
      run.report.violations.push(`instance exited with ${code ?? signal}: ${stderr}`);
    }
  });
}

/** The message is lost if the instance has been killed. */
export function sendMessage(instance, message) {
  instance.child.send(message, () => {});
}
