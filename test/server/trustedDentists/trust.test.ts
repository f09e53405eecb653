import { describe, expect, it } from "vitest";

import {
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
  fetchBooking,
} from "../../support/factories/bookings";
import {
  blockDentist,
  createBlockedDentist,
  createTrustedDentist,
} from "../../support/factories/regularDentists";
import { listAllPages } from "../../support/factories/search";
import { createOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function listTrustedDentists(owner) {
  return listAllPages(owner, "/me/trusted-dentists", { limit: 1 });
}

describe("a booking's dentistHistory", () => {
  it("counts the dentist's completed bookings at the owner's other offices", async () => {
    const { owner, dentist } = await createCompletedBooking(server);
    await createConfirmedBooking(server, { owner, dentist });
    const { booking } = await createRequestedBooking(server, { owner, dentist });

    expect((await fetchBooking(owner, booking)).dentistHistory).toEqual({
      completedBookingCount: 1,
      hasConfirmedBooking: true,
      isTrusted: false,
    });
  });

  it("omits the dentist's bookings with another owner", async () => {
    const { dentist } = await createCompletedBooking(server);
    const { owner, booking } = await createRequestedBooking(server, { dentist });

    expect((await fetchBooking(owner, booking)).dentistHistory).toMatchObject({
      completedBookingCount: 0,
      hasConfirmedBooking: false,
    });
  });

  it("is null for the dentist", async () => {
    const { dentist, booking } = await createTrustedDentist(server);

    expect((await fetchBooking(dentist, booking)).dentistHistory).toBeNull();
  });
});

describe("/me/trusted-dentists", () => {
  it.each(["put", "delete"])(
    "answers %s with 404 for a dentist with only a request",
    async (method) => {
      const { owner, dentist } = await createRequestedBooking(server);

      expect((await owner[method](`/me/trusted-dentists/${dentist.id}`)).status).toBe(404);
    },
  );

  it("refuses a blocked dentist with dentist_blocked", async () => {
    const { owner, dentist } = await createBlockedDentist(server);

    const response = await owner.put(`/me/trusted-dentists/${dentist.id}`);

    expect(response.body).toMatchObject({ status: 409, code: "dentist_blocked" });
  });

  it("answers 404 for a dentist whom only another owner has confirmed", async () => {
    const { dentist } = await createConfirmedBooking(server);
    const otherOwner = await createOwner(server);

    expect((await otherOwner.put(`/me/trusted-dentists/${dentist.id}`)).status).toBe(404);
  });

  it("accepts a dentist who cancelled their confirmed booking", async () => {
    const { owner, dentist, booking } = await createConfirmedBooking(server);
    await dentist.post(`/bookings/${booking.id}/cancel`);

    expect((await owner.put(`/me/trusted-dentists/${dentist.id}`)).status).toBe(204);
  });

  it("lists a dentist once after a repeated PUT", async () => {
    const { owner, dentist } = await createTrustedDentist(server);

    await owner.put(`/me/trusted-dentists/${dentist.id}`);

    expect(await listTrustedDentists(owner)).toEqual([
      { id: dentist.id, fullName: "Ana Souza", createdAt: "2027-03-01T15:00:00.000Z" },
    ]);
  });

  it("returns 2 dentists of the same instant across 2 pages", async () => {
    const { owner } = await createTrustedDentist(server);
    await createTrustedDentist(server, { owner });

    expect(await listTrustedDentists(owner)).toHaveLength(2);
  });

  it("answers a repeated DELETE with 204", async () => {
    const { owner, dentist } = await createTrustedDentist(server);
    await owner.delete(`/me/trusted-dentists/${dentist.id}`);

    expect((await owner.delete(`/me/trusted-dentists/${dentist.id}`)).status).toBe(204);
  });

  it("drops a dentist whom the owner blocks", async () => {
    const context = await createTrustedDentist(server);

    await blockDentist(context);

    expect(await listTrustedDentists(context.owner)).toEqual([]);
  });
});
