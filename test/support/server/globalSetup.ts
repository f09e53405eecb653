import { migrateDatabase } from "@meumocho/server/db/migrate";
import { createLogger } from "@meumocho/server/logger";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from "../../../dev/server/databases";

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `meumocho_test_template_${process.pid}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName), createLogger("warn"));
  project.provide("templateName", templateName);
  return () => dropDatabase(templateName);
}
