import pTimeout from "p-timeout";

import { createApp } from "./app";
import { closeDependencies } from "./dependencies";
import { startHttpServer } from "./httpServer";
import { createJobRunner } from "./jobs/jobRunner";
import { createMetrics } from "./metrics/metrics";
import { openProductionDependencies, readProductionConfig } from "./productionDependencies";
import { SECOND_MS } from "./time/durations";

/** The listeners stay, because Ctrl+C under `npm start` delivers the signal twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

async function runServer(): Promise<void> {
  const config = await readProductionConfig(process.env);
  const dependencies = await openProductionDependencies(config);
  const { logger } = dependencies;
  const stopSignal = waitForStopSignal();

  const metrics = createMetrics(dependencies);
  const app = metrics.measureRequests(createApp(dependencies));
  const httpServer = await startHttpServer(app, config.PORT, config.LISTEN_ADDRESS);
  const metricsServer =
    config.METRICS_PORT === undefined
      ? undefined
      : await startHttpServer(metrics.app, config.METRICS_PORT, config.METRICS_LISTEN_ADDRESS);
  const jobRunner = createJobRunner(dependencies);
  jobRunner.startPolling();
  logger.info({ port: httpServer.port, metricsPort: metricsServer?.port }, "server started");

  async function stopServer(): Promise<void> {
    await Promise.all([httpServer.stop(), metricsServer?.stop(), jobRunner.stop()]);
    await closeDependencies(dependencies);
  }

  logger.info({ signal: await stopSignal }, "server stopping");
  await pTimeout(stopServer(), {
    milliseconds: config.SHUTDOWN_TIMEOUT_SECONDS * SECOND_MS,
    message: `Work was still in flight after SHUTDOWN_TIMEOUT_SECONDS (${config.SHUTDOWN_TIMEOUT_SECONDS})`,
  });
  logger.info("server stopped");
}

try {
  await runServer();
} catch (error) {
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
// The deployer's adapters, and work that outlasted the timeout, can keep connections open.
process.exit();
