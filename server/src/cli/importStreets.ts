// Loads IBGE's CNEFE address files into the street table. The npm script caps V8's heap, because
// V8 otherwise defers garbage collection until the process exceeds 300 MB.
import path from "node:path";
import { parseArgs } from "node:util";

import { configSchema, readSettings } from "../config";
import { migrateDatabase } from "../db/migrate";
import { createLogger } from "../logger";
import { importStreetFile } from "../modules/locations/import/importStreetFile";

async function importStreets(): Promise<void> {
  const { positionals: fileNames } = parseArgs({ allowPositionals: true });
  if (fileNames.length === 0) throw new Error("Usage: npm run import:streets -- FILE...");

  const { DATABASE_URL } = readSettings(configSchema.pick({ DATABASE_URL: true }), process.env);
  await migrateDatabase(DATABASE_URL, createLogger("warn"));

  for (const fileName of fileNames) {
    // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? "", fileName);
    console.log(`Importing ${fileName}`);
    const streetCount = await importStreetFile(DATABASE_URL, filePath, (message) =>
      console.log(`  ${message}`),
    ).catch((error: Error) => {
      throw new Error(`${fileName} was not imported: ${error.message}`);
    });
    console.log(`  imported ${streetCount} streets`);
  }
}

await importStreets().catch((error: Error) => {
  // A refused connection is an AggregateError, whose own message is empty.
  console.error(error.message || error);
  process.exitCode = 1;
});
