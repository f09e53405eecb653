import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedBooking, fetchBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { reauthenticate } from "../../support/factories/users";
import { findTablesContaining } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function bookNicknamedOffice() {
  return createConfirmedBooking(
    server,
    await createPublishedOffice(server, { nickname: "Sala Azul" }),
  );
}

describe("an office's nickname", () => {
  it.each([
    ["  Sala   2 ", "Sala 2"],
    [" ", null],
    [null, null],
  ])("stores %j as %j", async (nickname, expected) => {
    const { owner, office } = await createDraftOffice(server, { nickname: "Sala 1" });

    const response = await owner.patch(`/offices/${office.id}`, { nickname });

    expect(response.body.nickname).toBe(expected);
  });

  it("is refused above 30 characters", async () => {
    const { owner, office } = await createDraftOffice(server);

    const response = await owner.patch(`/offices/${office.id}`, { nickname: "a".repeat(31) });

    expect(response.body.errors).toMatchObject([{ field: "nickname", limit: 30 }]);
  });

  it.each([
    [{}, null],
    [{ nickname: "Sala 2" }, "Sala 2"],
  ])("in a duplicate made with %j is %j", async (body, expected) => {
    const { owner, office } = await createDraftOffice(server, { nickname: "Sala 1" });

    const response = await owner.post(`/offices/${office.id}/duplicate`, body);

    expect(response.body.nickname).toBe(expected);
  });

  it("is current in the owner's booking and earnings", async () => {
    const { owner, office, booking } = await bookNicknamedOffice();

    await getSuccessBody(owner.patch(`/offices/${office.id}`, { nickname: "Sala 2" }));

    expect((await fetchBooking(owner, booking)).office.nickname).toBe("Sala 2");
    expect((await owner.get("/me/earnings")).body.items[0].officeNickname).toBe("Sala 2");
  });

  it("stays in the owner's notification as it was when sent", async () => {
    const { owner, office } = await bookNicknamedOffice();

    await getSuccessBody(owner.patch(`/offices/${office.id}`, { nickname: "Sala 2" }));

    const [notification] = await listNotifications(owner, "booking_requested");
    expect(notification.body).toContain("Sala Azul");
  });

  it("stays in the owner's statement as it was at payment", async () => {
    const { owner, office } = await bookNicknamedOffice();

    await getSuccessBody(owner.patch(`/offices/${office.id}`, { nickname: "Sala 2" }));

    const statement = await owner.get("/me/earnings/statement");
    expect(statement.text).toContain(";Sala Azul · Consultório na Paulista;");
  });

  it("is not in the dentist's statement", async () => {
    const { dentist } = await bookNicknamedOffice();

    const statement = await dentist.get("/me/expenses/statement");

    expect(statement.text).toContain(";Consultório na Paulista;");
    expect(statement.text).not.toContain("Sala Azul");
  });

  it("is in no table after its owner deletes their account", async () => {
    const { owner, booking } = await bookNicknamedOffice();
    await advanceClockTo(server, booking.endsAt);
    await reauthenticate(owner);

    await getSuccessBody(owner.delete("/me"));

    expect(await findTablesContaining(server, ["Sala Azul"])).toEqual([]);
  });

  it("is in no response to a dentist with a confirmed booking", async () => {
    const { dentist, office, booking } = await bookNicknamedOffice();
    await getSuccessBody(dentist.put(`/me/favourites/${office.id}`));
    const paths = [
      "/offices",
      `/offices/${office.id}`,
      `/bookings/${booking.id}`,
      "/me/favourites",
      "/notifications",
      "/me/export",
    ];

    for (const path of paths) {
      const text = JSON.stringify(await getSuccessBody(dentist.get(path)));

      expect(text, path).toContain("Consultório na Paulista");
      expect(text, path).not.toContain("Sala Azul");
    }
  });
});
