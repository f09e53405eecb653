import { reminderJob } from "@meumocho/server/modules/notifications/reminderJob";
import { renderNotification } from "@meumocho/server/modules/notifications/renderNotification";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { createDentist, reauthenticate } from "../../support/factories/users";
import { runOperatorCommand } from "../../support/server/operator";
import { setClock } from "../../support/server/setClock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// `createConfirmedBooking` books the afternoon of 2027-03-08.
const DUE_AT = "2027-03-07T18:00:00-03:00";

async function listBodiesAt(instant, owner) {
  await advanceClockTo(server, instant);
  return (await listNotifications(owner, "agenda_reminder")).map(({ body }) => body);
}

describe("the agenda reminder", () => {
  it("lists the dentists of 2 offices in one notification, in order of arrival", async () => {
    const { owner } = await createConfirmedBooking(server);
    await createConfirmedBooking(server, {
      ...(await createPublishedOffice(server, { owner, nickname: "Sala 2" })),
      dentist: await createDentist(server, { fullName: "Bruno Reis" }),
      slots: ["morning", "evening"].map((period) => ({ date: "2027-03-08", period })),
    });

    expect(await listBodiesAt(DUE_AT, owner)).toEqual([
      "8 de março: Bruno Reis (Sala 2, manhã e noite); Ana Souza (Consultório na Paulista, tarde).",
    ]);
  });

  it("lists a booking that stands at a suspended office", async () => {
    const { owner, office } = await createConfirmedBooking(server);
    await runOperatorCommand(server, "suspend-office", office.id);

    expect(await listBodiesAt(DUE_AT, owner)).toEqual([
      "8 de março: Ana Souza (Consultório na Paulista, tarde).",
    ]);
  });

  it.each(["2027-03-07T17:59:59-03:00", "2027-03-08T00:00:00-03:00"])(
    "is not sent by a job that runs at %s",
    async (instant) => {
      const { owner } = await createConfirmedBooking(server);

      expect(await listBodiesAt(instant, owner)).toEqual([]);
    },
  );

  it("is not sent for a cancelled booking or a request", async () => {
    const { owner, office, dentist, booking } = await createConfirmedBooking(server);
    await dentist.post(`/bookings/${booking.id}/cancel`);
    await advanceClockTo(server, "2027-03-07T12:00:00-03:00");
    const slots = [{ date: "2027-03-08", period: "evening" }];
    await createRequestedBooking(server, { owner, office, slots });

    expect(await listBodiesAt(DUE_AT, owner)).toEqual([]);
  });

  it.each([
    ["owner", 0],
    ["dentist", 1],
  ])("with the %s's reminders off is sent %i times", async (party, expectedCount) => {
    const context = await createConfirmedBooking(server);

    await context[party].patch("/me", { areRemindersEnabled: false });

    expect(await listBodiesAt(DUE_AT, context.owner)).toHaveLength(expectedCount);
  });

  it("follows a reschedule", async () => {
    const context = await createConfirmedBooking(server);

    await rescheduleBooking(context, [{ date: "2027-03-05", period: "morning" }]);

    expect(await listBodiesAt("2027-03-04T18:00:00-03:00", context.owner)).toEqual([
      "5 de março: Ana Souza (Consultório na Paulista, manhã).",
    ]);
  });

  it("is sent once when the reminders of 2 offices are processed concurrently", async () => {
    const { owner } = await createConfirmedBooking(server);
    await createConfirmedBooking(server, { owner });
    await setClock(server, DUE_AT);

    const reminders = await reminderJob.findDueIds(server.dependencies);
    await Promise.all(reminders.map(({ id }) => reminderJob.process(server.dependencies, id)));

    expect(await listNotifications(owner, "agenda_reminder")).toHaveLength(1);
  });

  it("loses the name of a dentist who deletes their account", async () => {
    const { owner, dentist, booking } = await createConfirmedBooking(server);
    await advanceClockTo(server, DUE_AT);
    await advanceClockTo(server, booking.endsAt);

    await reauthenticate(dentist);
    await getSuccessBody(dentist.delete("/me"));

    expect(await listBodiesAt(booking.endsAt, owner)).toEqual([
      "8 de março: Conta excluída (Consultório na Paulista, tarde).",
    ]);
  });

  it("ends with omittedVisitCount", () => {
    const visits = [{ dentistName: "Ana Souza", officeName: "Sala 1", periods: ["full_day"] }];
    const agenda = { date: "2027-03-08", visits, omittedVisitCount: 3 };

    const { body } = renderNotification({
      type: "agenda_reminder",
      language: "en",
      slots: [],
      agenda,
    });

    expect(body).toBe("8 March: Ana Souza (Sala 1, full day); and 3 more.");
  });
});
