import { describe, expect, it } from "vitest";

import { createConfirmedBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { registerDevice } from "../../support/factories/notifications";
import { createDentist, logIn } from "../../support/factories/users";
import {
  runOperatorCommand,
  selectOperatorView,
  spawnOperatorCommand,
} from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

describe("operator.audit_log", () => {
  it("has the command, arguments, reason and time", async () => {
    const { booking } = await createConfirmedBooking(server);

    await runOperatorCommand(
      server,
      "refund-booking",
      booking.id,
      "--amount-cents=500",
      "--reason=Ticket 7",
    );

    expect(await selectOperatorView(server, "audit_log")).toEqual([
      {
        command: "refund-booking",
        arguments: { bookingId: booking.id, amountCents: 500 },
        reason: "Ticket 7",
        created_at: new Date("2027-03-01T15:00:00Z"),
        subject_id: booking.id,
      },
    ]);
  });

  it("has no row for list-reports", async () => {
    await runOperatorCommand(server, "list-reports");

    expect(await selectOperatorView(server, "audit_log")).toEqual([]);
  });

  it.each([
    ["assign-refund", "booking"],
    ["change-email", "user", "ana@example.com"],
    ["dismiss-report", "report"],
    ["hide-review", "review"],
    ["lift-suspension", "office"],
    ["refund-booking", "booking"],
    ["reinstate-user", "user"],
    ["settle-refund", "booking", "--reason=Pix"],
    ["suspend-office", "office"],
    ["suspend-user", "user"],
  ])("has no row after %s refuses an unknown %s", async (name, resource, ...otherArguments) => {
    await expect(runOperatorCommand(server, name, UNKNOWN_ID, ...otherArguments)).rejects.toThrow(
      `No ${resource} with id ${UNKNOWN_ID}`,
    );
    expect(await selectOperatorView(server, "audit_log")).toEqual([]);
  });
});

describe("the audit rows of an account", () => {
  async function createRecoveredUser() {
    const { id } = await createDentist(server);
    await runOperatorCommand(server, "change-email", id, "new@example.com", "--reason=Ana called");
    return logIn(server, "new@example.com");
  }

  it("are exported without their reason", async () => {
    const user = await createRecoveredUser();

    const { operatorActions } = JSON.parse((await user.get("/me/export")).text);

    expect(operatorActions).toEqual([
      {
        command: "change-email",
        arguments: { userId: user.id, email: "new@example.com" },
        createdAt: "2027-03-01T15:00:00.000Z",
      },
    ]);
  });

  it("lose their e-mail address and reason when it is deleted", async () => {
    const user = await createRecoveredUser();

    await user.delete("/me");

    const [row] = await selectOperatorView(server, "audit_log");
    expect([row.arguments, row.reason]).toEqual([{ userId: user.id }, null]);
  });
});

describe("npm run operator:* with DATABASE_URL alone", () => {
  it("leaves its push messages to the running server", async () => {
    const { dentist, owner } = await createConfirmedBooking(server);
    await runDueJobs(server);
    await registerDevice(dentist, "phone");

    const { code } = await spawnOperatorCommand(server, "suspend-user", owner.id).exit;
    await runDueJobs(server);

    expect(code).toBe(0);
    expect(server.pushSender.messages.map(({ title }) => title).sort()).toEqual([
      "O Meu Mocho cancelou sua reserva",
      "Reembolso concluído",
    ]);
  });

  it("prints one line and exits with code 1 for an amount that is too large", async () => {
    const { booking } = await createConfirmedBooking(server);

    const command = spawnOperatorCommand(
      server,
      "refund-booking",
      booking.id,
      "--amount-cents=22001",
    );

    expect(await command.exit).toMatchObject({
      code: 1,
      stderr: `Booking ${booking.id} has 22000 cents left to refund\n`,
    });
    expect(command.logLines).toEqual([]);
  });
});
