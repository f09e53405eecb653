import { afterAll, beforeAll, inject } from "vitest";

import { seedDatabase } from "../../../benchmarks/seed/seedDatabase";
import { createDentist } from "../factories/users";
import { startServerInNewDatabase, type TestServer } from "./serverLifecycle";

/** One server with the benchmark's data, and a dentist, which the tests of a file share. */
export function setUpSeededServer(officeCount: number) {
  const server = {} as TestServer & { dentist: Awaited<ReturnType<typeof createDentist>> };

  beforeAll(async () => {
    Object.assign(server, await startServerInNewDatabase(inject("templateName")));
    await seedDatabase(server.dependencies.config.DATABASE_URL, officeCount, server.clock.now());
    server.dentist = await createDentist(server);
  });

  afterAll(() => server.stop());

  return server;
}
