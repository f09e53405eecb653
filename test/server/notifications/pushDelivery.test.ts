import { createJobRunner } from "@meumocho/server/jobs/jobRunner";
import { describe, expect, it, vi } from "vitest";

import { createConfirmedBooking, createPendingBooking } from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { registerDevice } from "../../support/factories/notifications";
import { createDentist, logIn } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createDentistWithDevice(pushId = "phone") {
  const dentist = await createDentist(server);
  await registerDevice(dentist, pushId);
  return dentist;
}

async function signInOnDevice({ user }, pushId) {
  await registerDevice(await logIn(server, user.email), pushId);
}

async function deliverConfirmation(dentist) {
  const slots = [{ date: "2027-03-09", period: "afternoon" }];
  const context = await createConfirmedBooking(server, { dentist, slots });
  await runDueJobs(server);
  return context;
}

function listRecipientPushIds() {
  return server.pushSender.messages.map(({ pushId }) => pushId).sort();
}

describe("push delivery", () => {
  it("sends the inbox text with the booking id", async () => {
    const { dentist, booking } = await deliverConfirmation(await createDentistWithDevice());

    expect((await dentist.get("/dev/pushes")).body).toEqual([
      {
        pushId: "phone",
        platform: "android",
        title: "Reserva confirmada",
        body: "Sua reserva de Consultório na Paulista (9 de março, tarde) está confirmada. O endereço está no app.",
        data: { bookingId: booking.id },
      },
    ]);
  });

  it("sends nothing when isPushEnabled is false", async () => {
    const dentist = await createDentistWithDevice();
    await dentist.patch("/me", { isPushEnabled: false });

    await deliverConfirmation(dentist);

    expect(listRecipientPushIds()).toEqual([]);
  });

  it("retries a failed device without repeating the message on the other", async () => {
    const dentist = await createDentistWithDevice("phone");
    await signInOnDevice(dentist, "tablet");
    vi.spyOn(server.pushSender, "send").mockRejectedValueOnce(new Error("status 503"));
    await deliverConfirmation(dentist);

    await advanceClock(server, { minutes: 1 });

    expect(listRecipientPushIds()).toEqual(["phone", "tablet"]);
  });

  it("retries a call that has not answered after 10 seconds", async () => {
    vi.spyOn(server.pushSender, "send").mockImplementationOnce(() => {
      // Timers are fake only until the next microtask, so that the database's stay real.
      vi.useFakeTimers({ toFake: ["setTimeout"] });
      queueMicrotask(() => vi.advanceTimersByTime(10_000).useRealTimers());
      return new Promise(() => {});
    });
    await deliverConfirmation(await createDentistWithDevice("phone"));

    await advanceClock(server, { minutes: 1 });

    expect(listRecipientPushIds()).toEqual(["phone"]);
  });

  it("stops sending to a pushId that the sender reports as unregistered", async () => {
    const dentist = await createDentistWithDevice();
    const send = vi.spyOn(server.pushSender, "send").mockResolvedValue("unregistered");
    await deliverConfirmation(dentist);

    await deliverConfirmation(dentist);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it("completes a push job without sending when the server has no push sender", async () => {
    await createConfirmedBooking(server, { dentist: await createDentistWithDevice() });

    await createJobRunner({ ...server.dependencies, pushSender: null }).runDueJobs();
    await runDueJobs(server);

    expect(listRecipientPushIds()).toEqual([]);
  });
});

describe("POST /devices", () => {
  it("keeps one device when a session registers concurrently", async () => {
    const dentist = await createDentist(server);

    await Promise.all(["a", "b", "a", "c"].map((pushId) => registerDevice(dentist, pushId)));
    await deliverConfirmation(dentist);

    expect(listRecipientPushIds()).toHaveLength(1);
  });

  it("replaces the session's previous pushId", async () => {
    const dentist = await createDentistWithDevice("old-token");

    await registerDevice(dentist, "new-token");
    await deliverConfirmation(dentist);

    expect(listRecipientPushIds()).toEqual(["new-token"]);
  });

  it("unregisters the device of a session that signs out, and no other", async () => {
    const dentist = await createDentistWithDevice("phone");
    await signInOnDevice(dentist, "tablet");
    await createPendingBooking(server, { dentist });

    await dentist.post("/auth/logout", { refreshToken: dentist.session.refreshToken });
    await advanceClock(server, { minutes: 30 });

    expect(listRecipientPushIds()).toEqual(["tablet"]);
  });

  it("moves a pushId to the next account, which gets no message queued for the previous one", async () => {
    await createConfirmedBooking(server, { dentist: await createDentistWithDevice("phone") });

    const { booking } = await deliverConfirmation(await createDentistWithDevice("phone"));

    expect(server.pushSender.messages).toMatchObject([{ data: { bookingId: booking.id } }]);
  });

  it.each([
    ["an empty", "", "required"],
    ["a 513-character", "a".repeat(513), "too_long"],
  ])("refuses %s pushId", async (_name, pushId, code) => {
    const dentist = await createDentist(server);

    const response = await dentist.post("/devices", { pushId, platform: "ios" });

    expect(response.body.errors).toMatchObject([{ field: "pushId", code }]);
  });
});
