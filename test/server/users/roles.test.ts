import { describe, expect, it } from "vitest";

import { createCompletedBooking, createConfirmedBooking } from "../../support/factories/bookings";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist, createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("PUT /me/roles/:role", () => {
  it.each([
    ["advertiser", ["dentist", "advertiser"]],
    ["dentist", ["dentist"]],
  ])("adding %s to a dentist gives %j", async (role, expectedRoles) => {
    const dentist = await createDentist(server);

    expect((await dentist.put(`/me/roles/${role}`)).body.roles).toEqual(expectedRoles);
  });

  it("refuses dentist without a CRO", async () => {
    const client = await createUser(server);

    expect((await client.put("/me/roles/dentist")).body.errors).toEqual([
      { field: "cro", code: "cro_required" },
    ]);
  });
});

describe("DELETE /me/roles/:role", () => {
  it("answers a retry with the remaining role", async () => {
    const client = await createDentist(server, { roles: ["dentist", "advertiser"] });
    await client.delete("/me/roles/dentist");

    expect((await client.delete("/me/roles/dentist")).body.roles).toEqual(["advertiser"]);
  });

  it("removes a role whose only booking is completed", async () => {
    const { dentist } = await createCompletedBooking(server);

    expect((await dentist.delete("/me/roles/dentist")).body.roles).toEqual([]);
  });

  it.each([
    ["dentist", "dentist"],
    ["advertiser", "owner"],
  ])("refuses %s for the %s of a confirmed booking", async (role, party) => {
    const parties = await createConfirmedBooking(server);

    expect((await parties[party].delete(`/me/roles/${role}`)).body.code).toBe(
      "has_active_bookings",
    );
  });

  it("refuses advertiser while an office is published", async () => {
    const { owner } = await createPublishedOffice(server);

    expect((await owner.delete("/me/roles/advertiser")).body.code).toBe("has_published_offices");
  });
});
