import { describe, expect, it, vi } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setClock } from "../../support/server/setClock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const EXACT_ADDRESS = {
  street: "Avenida Paulista",
  number: "1578",
  complement: "Sala 42",
  cep: "01310200",
  lat: -23.561414,
  lng: -46.655881,
};

const HIDDEN_ADDRESS = {
  street: null,
  number: null,
  complement: null,
  cep: null,
  lat: -23.5625,
  lng: -46.6575,
  arrivalInstructions: null,
};

function fetchOffice(client, office) {
  return getSuccessBody(client.get(`/offices/${office.id}`));
}

async function createOfficeAndDentist() {
  return { ...(await createPublishedOffice(server)), dentist: await createDentist(server) };
}

describe("address privacy", () => {
  it("gives the approximate point to a dentist who has no booking while another has", async () => {
    const { office } = await createConfirmedBooking(server);

    expect(await fetchOffice(await createDentist(server), office)).toMatchObject(HIDDEN_ADDRESS);
  });

  it("hides the address from a dentist whose booking is at the owner's other office", async () => {
    const { dentist, owner } = await createConfirmedBooking(server);
    const { office } = await createPublishedOffice(server, { owner });

    expect(await fetchOffice(dentist, office)).toMatchObject(HIDDEN_ADDRESS);
  });

  it("hides the address while the booking is requested", async () => {
    const { dentist, office } = await createRequestedBooking(server);

    expect(await fetchOffice(dentist, office)).toMatchObject(HIDDEN_ADDRESS);
  });

  it("shows the address and arrival instructions while the booking is confirmed", async () => {
    const { dentist, office } = await createConfirmedBooking(server);

    expect(await fetchOffice(dentist, office)).toMatchObject({
      ...EXACT_ADDRESS,
      arrivalInstructions: "A senha da porta é 4821.",
      hasMoved: false,
    });
  });

  it("hides the address after a confirmed booking is cancelled", async () => {
    const { booking, dentist, office } = await createConfirmedBooking(server);

    await dentist.post(`/bookings/${booking.id}/cancel`);

    expect(await fetchOffice(dentist, office)).toMatchObject(HIDDEN_ADDRESS);
  });

  it("hides the arrival instructions at the booking's end, before any job has run", async () => {
    const { booking, dentist, office } = await createConfirmedBooking(server);

    await setClock(server, booking.endsAt);

    expect((await fetchOffice(dentist, office)).arrivalInstructions).toBeNull();
  });

  it("shows a completed booking's own address after the office has moved", async () => {
    const { dentist, owner, office } = await createCompletedBooking(server);

    await owner.patch(`/offices/${office.id}`, { street: "Rua Augusta", lat: -23.55, lng: -46.65 });

    expect(await fetchOffice(dentist, office)).toMatchObject({ ...EXACT_ADDRESS, hasMoved: true });
  });
});

describe("GET /offices/:id as a dentist", () => {
  it("has nulls for the owner's fields", async () => {
    const { dentist, office } = await createOfficeAndDentist();

    expect(await fetchOffice(dentist, office)).toMatchObject({
      schedule: null,
      unmetPublishChecks: null,
      isSuspended: null,
      isAddressLocked: null,
    });
  });

  it("opens a paused office as not bookable", async () => {
    const { dentist, owner, office } = await createOfficeAndDentist();

    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    expect((await fetchOffice(dentist, office)).isBookable).toBe(false);
  });

  it("opens an unverified owner's office as not bookable", async () => {
    const { dentist, owner, office } = await createOfficeAndDentist();

    await restrictPayoutAccount(server, owner);

    expect((await fetchOffice(dentist, office)).isBookable).toBe(false);
  });

  it("is a favourite only for the dentist who saved it", async () => {
    const { dentist, office } = await createOfficeAndDentist();

    await getSuccessBody(dentist.put(`/me/favourites/${office.id}`));

    expect((await fetchOffice(dentist, office)).isFavourite).toBe(true);
    expect((await fetchOffice(await createDentist(server), office)).isFavourite).toBe(false);
  });

  it("runs 2 queries: one for the session and one for the office", async () => {
    const { dentist, office } = await createOfficeAndDentist();
    const connect = vi.spyOn(server.dependencies.pool, "connect");

    await fetchOffice(dentist, office);

    expect(connect).toHaveBeenCalledTimes(2);
  });
});
