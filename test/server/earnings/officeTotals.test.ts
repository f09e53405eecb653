import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedBooking, refundExternally } from "../../support/factories/bookings";
import { createDraftOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchOfficeTotals(owner, month = "2027-03") {
  return (await getSuccessBody(owner.get(`/me/earnings?month=${month}`))).offices;
}

describe("the offices of GET /me/earnings", () => {
  it("are net of refunds, highest first", async () => {
    const { owner, office: refundedOffice, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });
    const { office } = await createConfirmedBooking(server, { owner });

    expect(await fetchOfficeTotals(owner)).toMatchObject([
      { officeId: office.id, netCents: 20_000 },
      { officeId: refundedOffice.id, netCents: 15_000 },
    ]);
  });

  it("include an office without a movement in the month, but no draft", async () => {
    const { owner, office } = await createConfirmedBooking(server);
    await createDraftOffice(server, { owner });

    expect(await fetchOfficeTotals(owner, "2027-02")).toEqual([
      { officeId: office.id, name: "Consultório na Paulista", netCents: 0 },
    ]);
  });

  it("are named by nickname", async () => {
    const { owner, office } = await createConfirmedBooking(server);

    await owner.patch(`/offices/${office.id}`, { nickname: "Sala 2" });

    expect(await fetchOfficeTotals(owner)).toMatchObject([{ name: "Sala 2" }]);
  });
});
