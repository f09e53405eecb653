import { describe, expect, it } from "vitest";

import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { confirmEmail } from "../../support/factories/emailCodes";
import { registerDevice } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist, createOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const slots = [{ date: "2027-03-09", period: "afternoon" }];

async function createEmailRecipient(overrides = {}) {
  const dentist = await createDentist(server, overrides);
  await confirmEmail(server, dentist);
  return dentist;
}

/** Excludes confirmation codes, and the notices to an unconfirmed address. */
function listBookingEmails() {
  return server.smtpServer.emails.filter(({ text }) =>
    /desativar estes e-mails|turn these e-mails off/.test(text),
  );
}

describe("notification e-mail", () => {
  it.each([
    ["pt-BR", "Reserva confirmada (9 de março, tarde)", "Sua reserva de Consultório na Paulista"],
    ["en", "Booking confirmed (9 March, afternoon)", "Your booking of Consultório na Paulista"],
  ])("is sent in the recipient's language %s", async (language, subject, text) => {
    const dentist = await createEmailRecipient({ language });

    await createConfirmedBooking(server, { dentist, slots });
    await runDueJobs(server);

    expect(listBookingEmails()).toEqual([
      { to: dentist.user.email, subject, text: expect.stringContaining(text) },
    ]);
  });

  it("is not sent when isEmailEnabled is false", async () => {
    const dentist = await createEmailRecipient();
    await dentist.patch("/me", { isEmailEnabled: false });

    await createConfirmedBooking(server, { dentist });
    await runDueJobs(server);

    expect(listBookingEmails()).toEqual([]);
  });

  it("is not sent to a user who deleted the account while it was queued", async () => {
    const dentist = await createEmailRecipient();
    server.smtpServer.setAvailable(false);
    const { owner, booking } = await createConfirmedBooking(server, { dentist });
    await owner.post(`/bookings/${booking.id}/cancel`);
    await dentist.delete("/me");

    server.smtpServer.setAvailable(true);
    await advanceClock(server, { minutes: 5 });

    expect(listBookingEmails()).toEqual([]);
  });

  it("keeps an office title that looks like a header as text, outside the subject", async () => {
    const title = "=?utf-8?B?VXJnZW50ZQ==?= Bcc: <b>x</b>";
    const { owner, office } = await createPublishedOffice(server, { title });
    const dentist = await createEmailRecipient();

    await createConfirmedBooking(server, { owner, office, dentist, slots });
    await runDueJobs(server);

    expect(listBookingEmails()).toMatchObject([
      { subject: "Reserva confirmada (9 de março, tarde)", text: expect.stringContaining(title) },
    ]);
  });

  it("holds no address, door code or contact in a confirmation or a reminder", async () => {
    await createConfirmedBooking(server, { dentist: await createEmailRecipient(), slots });

    await advanceClockTo(server, "2027-03-08T18:00:00-03:00");

    const contents = listBookingEmails().map(({ subject, text }) => `${subject} ${text}`);
    expect(contents).toHaveLength(2);
    expect(contents.join()).not.toMatch(/Avenida|1578|Sala 42|01310|4821|91234|@/);
  });
});

describe("an unconfirmed address", () => {
  /** The first e-mail to each address is its confirmation code. */
  function listEmailsAfterCode({ user }) {
    return server.smtpServer.emails.filter(({ to }) => to === user.email).slice(1);
  }

  it("gets a notice of a request with no office, date, amount or name", async () => {
    const { owner } = await createRequestedBooking(server);

    await runDueJobs(server);

    expect(listEmailsAfterCode(owner)).toMatchObject([
      {
        subject: "Novo pedido de reserva",
        text: "Novo pedido de reserva.\n\nAbra o Meu Mocho para ver os detalhes. Para recebê-los por e-mail, confirme este endereço no Perfil.\nSe você não tem conta no Meu Mocho, ignore esta mensagem.\n",
      },
    ]);
  });

  it("gets no notice when isEmailEnabled is false", async () => {
    const owner = await createOwner(server);
    await owner.patch("/me", { isEmailEnabled: false });

    await createRequestedBooking(server, { owner });
    await runDueJobs(server);

    expect(listEmailsAfterCode(owner)).toEqual([]);
  });

  it("gets no notice of a notification that requires no action", async () => {
    const { dentist } = await createConfirmedBooking(server);

    await runDueJobs(server);

    expect(listEmailsAfterCode(dentist)).toEqual([]);
  });
});

describe("an SMTP outage", () => {
  async function confirmBookingDuringOutage() {
    const dentist = await createEmailRecipient();
    await registerDevice(dentist, "phone");
    server.smtpServer.setAvailable(false);
    const context = await createConfirmedBooking(server, { dentist, slots });
    await runDueJobs(server);
    return context;
  }

  it("does not stop a booking from being paid and accepted", async () => {
    const { dentist, booking } = await confirmBookingDuringOutage();

    expect((await dentist.get(`/bookings/${booking.id}`)).body.status).toBe("confirmed");
    expect(listBookingEmails()).toEqual([]);
  });

  it("delays the e-mail, which is sent once afterwards", async () => {
    await confirmBookingDuringOutage();
    await advanceClock(server, { hours: 1 });

    server.smtpServer.setAvailable(true);
    await advanceClock(server, { hours: 1 });
    await advanceClock(server, { hours: 1 });

    expect(listBookingEmails()).toMatchObject([
      { subject: "Reserva confirmada (9 de março, tarde)" },
    ]);
  });

  it("does not repeat the push message when the e-mail is retried", async () => {
    await confirmBookingDuringOutage();

    await advanceClock(server, { hours: 1 });

    expect(server.pushSender.messages).toHaveLength(1);
  });
});
