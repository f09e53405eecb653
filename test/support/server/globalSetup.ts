import { migrateDatabase } from "@meumocho/server/db/migrate";
import { createLogger } from "@meumocho/server/logger";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from "../../../dev/server/databases";

/** Migrates one template database. The returned function drops it and its remaining clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `meumocho_test_template_${process.pid}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName), createLogger("warn"));
  project.provide("templateName", templateName);
  return async () => {
    const cloneNames = await listDatabaseNames(`${templateName}_`);
    await Promise.all([templateName, ...cloneNames].map(dropDatabase));
  };
}
