import { BOOKING_POLICIES } from "@meumocho/server/modules/bookings/bookingColumns";
import { OFFICE_POLICIES } from "@meumocho/server/modules/offices/officeColumns";
import { selectOffices } from "@meumocho/server/modules/offices/officeRows";
import { toOwnerOffice, toPublicOffice } from "@meumocho/server/modules/offices/officeView";
import { USER_POLICIES } from "@meumocho/server/modules/users/userColumns";
import { toUser } from "@meumocho/server/modules/users/userRows";
import { describe, expect, it } from "vitest";

import { createDraftOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

// The type check misses a column whose migration has not been followed by `generate:schema`.
it.each([
  ["offices", OFFICE_POLICIES],
  ["users", USER_POLICIES],
  ["bookings", BOOKING_POLICIES],
])("has a policy for every migrated column of %s", async (tableName, policies) => {
  const tables = await server.dependencies.db.introspection.getTables();
  const { columns } = tables.find(({ name, schema }) => name === tableName && schema === "public");

  expect(Object.keys(policies).map(toSnakeCase).sort()).toEqual(
    columns.map(({ name }) => name).sort(),
  );
});

describe("a column without a policy", () => {
  it.each([
    ["public", toPublicOffice],
    ["owner's", toOwnerOffice],
  ])("is absent from the %s view of an office", async (_view, toOffice) => {
    await createDraftOffice(server);
    const row = await selectOffices(
      server.dependencies.db,
      server.clock.now(),
    ).executeTakeFirstOrThrow();

    expect(toOffice({ ...row, alarmCode: "4821" })).not.toHaveProperty("alarmCode");
  });

  it("is absent from the view of a user", async () => {
    await createDentist(server);
    const [row] = await server.dependencies.db.selectFrom("users").selectAll().execute();

    expect(toUser({ ...row, recoveryCode: "4821" })).not.toHaveProperty("recoveryCode");
  });
});
