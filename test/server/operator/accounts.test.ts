import { describe, expect, it } from "vitest";

import { runDueJobs } from "../../support/factories/clock";
import { createDentist, logIn } from "../../support/factories/users";
import { runOperatorCommand, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("operator:change-email", () => {
  async function createRecoveredUser() {
    const user = await createDentist(server, { email: "old@example.com" });
    await runDueJobs(server);
    server.smtpServer.emails.length = 0;
    await runOperatorCommand(server, "change-email", user.id, "new@example.com");
    return user;
  }

  it("lets the user sign in with the new address", async () => {
    const user = await createRecoveredUser();

    expect((await logIn(server, "new@example.com")).id).toBe(user.id);
  });

  it("ends the user's sessions", async () => {
    const user = await createRecoveredUser();

    expect((await user.get("/me")).status).toBe(401);
  });

  it("notifies both addresses", async () => {
    await createRecoveredUser();

    await runDueJobs(server);

    expect(server.smtpServer.emails.map(({ to }) => to).sort()).toEqual([
      "new@example.com",
      "old@example.com",
    ]);
  });

  it("refuses the address of another account", async () => {
    const otherUser = await createDentist(server, { email: "new@example.com" });

    await expect(createRecoveredUser()).rejects.toThrow(
      `new@example.com is already the e-mail of user ${otherUser.id}`,
    );
  });
});

it("operator.shared_cros lists the accounts that declare one number in one state", async () => {
  await createDentist(server, { email: "a@example.com", cro: "12345", croUf: "SP" });
  await createDentist(server, { email: "b@example.com", cro: "CRO-SP 012.345", croUf: "SP" });
  await createDentist(server, { email: "c@example.com", cro: "12345", croUf: "RJ" });

  const rows = await selectOperatorView(server, "shared_cros");

  expect(rows.map(({ email }) => email).sort()).toEqual(["a@example.com", "b@example.com"]);
});
