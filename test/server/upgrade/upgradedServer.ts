import { beforeAll } from "vitest";

import { dropDatabase } from "../../../dev/server/databases";
import { createApiClient } from "../../support/factories/apiClient";
import { createUpgradedTemplate, startUpgradedServer } from "../../support/server/upgradedDatabase";
import { refreshTokens } from "./fixtures/0.1.0/ids.json";

/**
 * Starts today's server on the migrated data of version 0.1.0. `hook` is `beforeAll` for tests that
 * only read, and `beforeEach` for tests that write. `server.users` has a client per stored session.
 */
export function setUpUpgradedServer(hook) {
  const server = { users: {} };
  let templateName;

  beforeAll(async () => {
    templateName = await createUpgradedTemplate();
    return () => dropDatabase(templateName);
  });

  hook(async () => {
    Object.assign(server, await startUpgradedServer(templateName));
    for (const [name, refreshToken] of Object.entries(refreshTokens)) {
      server.users[name] = createApiClient(server, { refreshToken });
    }
    return () => server.stop();
  });

  return server;
}
