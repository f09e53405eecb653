import { describe, expect, it } from "vitest";

import { createUser } from "../../support/factories/users";
import { spawnProcess } from "../../support/production/serverProcess";
import { writeTemporaryFile } from "../../support/server/temporaryFile";
import { setUpTestServer } from "../../support/server/testServer";
import { buildCnefeText } from "./cnefeFiles";

const server = setUpTestServer();

/** `DATABASE_URL` is the only variable in the command's environment. */
function runCommand(...filePaths) {
  const command = [process.execPath, "--import", "tsx", "server/src/cli/importStreets.ts"];
  const { DATABASE_URL } = server.dependencies.config;
  return spawnProcess({ DATABASE_URL }, [...command, ...filePaths]).exit;
}

describe("import:streets", () => {
  it("makes the streets of two files available to the type-ahead", async () => {
    const user = await createUser(server);

    await runCommand(
      await writeTemporaryFile(buildCnefeText([{ COD_MUNICIPIO: "3550308" }])),
      await writeTemporaryFile(buildCnefeText([{ COD_MUNICIPIO: "3534401" }])),
    );

    expect((await user.get("/addresses?q=01305-000")).body.items).toMatchObject([
      { street: "Rua Augusta", city: "São Paulo" },
      { street: "Rua Augusta", city: "Osasco" },
    ]);
  });

  it("exits with code 1 and names the file and line of a malformed row", async () => {
    const filePath = await writeTemporaryFile(buildCnefeText([{ CEP: "123" }]));

    expect(await runCommand(filePath)).toMatchObject({
      code: 1,
      stderr: `${filePath} was not imported: line 2: CEP is "123", expected 8 digits\n`,
    });
  });
});
