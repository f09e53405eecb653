import { once } from "node:events";

import { createApp } from "./app";
import { closeDependencies } from "./dependencies";
import { startHttpServer } from "./httpServer";
import { createJobRunner } from "./jobs/jobRunner";
import { openProductionDependencies } from "./productionDependencies";

const dependencies = await openProductionDependencies();
const httpServer = await startHttpServer(createApp(dependencies), dependencies.config.PORT);
const jobRunner = createJobRunner(dependencies);
jobRunner.startPolling();
dependencies.logger.info({ port: httpServer.port }, "server started");

await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
await Promise.all([httpServer.stop(), jobRunner.stop()]);
await closeDependencies(dependencies);
