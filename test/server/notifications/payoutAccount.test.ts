import { describe, expect, it } from "vitest";

import { runDueJobs } from "../../support/factories/clock";
import { listNotifications, registerDevice } from "../../support/factories/notifications";
import { changePayoutAccount, createOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("the payout_account_restricted notification", () => {
  it("is stored once for concurrent webhooks, without a booking or an office", async () => {
    const owner = await createOwner(server);

    await Promise.all([1, 2, 3].map(() => changePayoutAccount(owner, "restrict")));

    expect((await owner.get("/notifications")).body.items).toMatchObject([
      { type: "payout_account_restricted", bookingId: null, officeId: null },
    ]);
  });

  it("is stored again when the account is restricted after a verification", async () => {
    const owner = await createOwner(server);

    for (const action of ["restrict", "verify", "restrict"]) {
      await changePayoutAccount(owner, action);
    }

    expect(await listNotifications(owner, "payout_account_restricted")).toHaveLength(2);
  });

  it("is pushed without a bookingId, and e-mailed", async () => {
    const owner = await createOwner(server);
    await registerDevice(owner, "phone");

    await changePayoutAccount(owner, "restrict");
    await runDueJobs(server);

    expect(server.pushSender.messages.map(({ data }) => data)).toEqual([{}]);
    expect(server.smtpServer.emails.at(-1).subject).toBe(
      "Sua conta de recebimento tem uma pendência",
    );
  });
});
