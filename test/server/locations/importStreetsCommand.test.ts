import { spawnSync } from "node:child_process";
import path from "node:path";

import { describe, expect, it } from "vitest";

import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";
import { buildCnefeText, writeTemporaryFile } from "./cnefeFiles";

const server = setUpTestServer();

/** `DATABASE_URL` is the only variable in the command's environment. */
function runCommand(...filePaths) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "server/src/cli/importStreets.ts", ...filePaths],
    {
      cwd: path.join(import.meta.dirname, "../../.."),
      env: { DATABASE_URL: server.dependencies.config.DATABASE_URL },
      encoding: "utf8",
    },
  );
}

describe("import:streets", () => {
  it("makes the streets of two files available to the type-ahead", async () => {
    const user = await createUser(server);

    runCommand(
      await writeTemporaryFile(buildCnefeText([{ COD_MUNICIPIO: "3550308" }])),
      await writeTemporaryFile(buildCnefeText([{ COD_MUNICIPIO: "3534401" }])),
    );

    expect((await user.get("/addresses?q=01305-000")).body.items).toMatchObject([
      { street: "Rua Augusta", city: "São Paulo" },
      { street: "Rua Augusta", city: "Osasco" },
    ]);
  });

  it("exits with status 1 and names the file and line of a malformed row", async () => {
    const filePath = await writeTemporaryFile(buildCnefeText([{ CEP: "123" }]));

    expect(runCommand(filePath)).toMatchObject({
      status: 1,
      stderr: `${filePath} was not imported: line 2: CEP is "123", expected 8 digits\n`,
    });
  });
});
