// The entry of every `npm run operator:*` script. docs/operations.md describes the commands.
import { systemClock } from "../../adapters/clock";
import { configSchema, readSettings } from "../../config";
import { createDatabase, createPool } from "../../db/database";
import { closeDependencies } from "../../dependencies";
import { startJobQueue } from "../../jobs/jobQueue";
import { createLogger } from "../../logger";
import { parseCommandLine } from "./parseCommandLine";
import { runCommand } from "./runCommand";

async function runCommandLine(): Promise<string> {
  const invocation = parseCommandLine(process.argv.slice(2), process.env);
  const { command, values } = invocation;
  if (command.readProvider) {
    // Imported on demand, because the other commands do not need the adapters' libraries.
    const { openProductionDependencies, readProductionConfig } =
      await import("../../productionDependencies");
    const dependencies = await openProductionDependencies(await readProductionConfig(process.env));
    await command.readProvider(dependencies, values).finally(() => closeDependencies(dependencies));
  }

  const { DATABASE_URL } = readSettings(configSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger("warn");
  const pool = createPool(DATABASE_URL, logger);
  const jobQueue = await startJobQueue(pool, logger);
  return runCommand({ clock: systemClock, db: createDatabase(pool), jobQueue }, invocation);
}

try {
  console.log(await runCommandLine());
} catch (error) {
  // A refused connection is an AggregateError, whose own message is empty.
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
// Closes the pool, and the connections that the deployer's adapters keep open.
process.exit();
