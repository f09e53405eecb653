import { endpoints } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { createDentist } from "../../support/factories/users";
import { collectSqlStatements } from "../../support/server/sqlStatements";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** An owner for whom every list below has at least three rows. */
async function createOwnerWithLists() {
  const { owner, office } = await createPublishedOffice(server);
  const dentist = await createDentist(server);
  for (let index = 0; index < 3; index += 1) {
    await createReviewedBooking(server, { owner, office, dentist });
    const listing = await createPublishedOffice(server, { owner });
    await getSuccessBody(owner.put(`/me/favourites/${listing.office.id}`));
  }
  return { owner, office };
}

describe("the SQL statement count", () => {
  it.each([
    ["searchOffices", ""],
    ["searchOffices", "lat=-23.5&lng=-46.6"],
    ["listFavourites", ""],
    ["listOwnOffices", ""],
    ["listOfficeReviews", ""],
    ["listBookings", "role=advertiser"],
    ["listNotifications", ""],
    ["getEarnings", ""],
  ])("of %s %s is the same for pages of 1 and 3 rows", async (endpointName, query) => {
    const { owner, office } = await createOwnerWithLists();
    const path = endpoints[endpointName].path.replace(":id", office.id);
    const collectPageStatements = (limit) =>
      collectSqlStatements(async () => {
        const page = await getSuccessBody(owner.get(`${path}?limit=${limit}&${query}`));
        expect(page.items).toHaveLength(limit);
      });

    const { length: statementCount } = await collectPageStatements(1);

    expect(await collectPageStatements(3)).toHaveLength(statementCount);
  });
});
