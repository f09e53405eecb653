import { afterAll, beforeAll, inject } from "vitest";

import { seedDatabase } from "../../../benchmarks/seed/seedDatabase";
import { createDentist } from "../../support/factories/users";
import { startTestServer, type TestServer } from "../../support/server/serverLifecycle";

/** One server with the benchmark's data, and a dentist, for all the read-only tests of a file. */
export function setUpSeededServer(officeCount: number) {
  const server = {} as TestServer & { dentist: Awaited<ReturnType<typeof createDentist>> };

  beforeAll(async () => {
    Object.assign(server, await startTestServer(inject("templateName")));
    await seedDatabase(server.dependencies.config.DATABASE_URL, officeCount, server.clock.now());
    server.dentist = await createDentist(server);
  });

  afterAll(() => server.stop());

  return server;
}
