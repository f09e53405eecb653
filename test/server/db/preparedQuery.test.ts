import { prepareQuery } from "@meumocho/server/db/preparedQuery";
import { sql } from "kysely";
import { expect, it } from "vitest";

import { createPendingBooking } from "../../support/factories/bookings";
import { setUpTestServer } from "../../support/server/testServer";

// With one connection, every request meets the statements that earlier ones prepared.
const server = setUpTestServer({ DATABASE_POOL_SIZE: "1" });

const selectDifference = prepareQuery((db, getParameter) =>
  db.selectNoFrom(
    sql`${getParameter("minuend")}::integer - ${getParameter("subtrahend")}`.as("differenceValue"),
  ),
);

async function bookAndReadStatuses() {
  const { dentist, office, booking } = await createPendingBooking(server);
  const paths = [
    `/offices/${office.id}`,
    `/offices/${office.id}/availability`,
    `/bookings/${booking.id}`,
    "/bookings",
    "/me/badges",
  ];
  const responses = await Promise.all(paths.map((path) => dentist.get(path)));
  return responses.map((response) => response.status);
}

async function addColumnToEveryTable() {
  const { pool } = server.dependencies;
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  for (const { tablename } of rows) {
    await pool.query(`alter table ${tablename} add new_column text`);
  }
}

it("binds the values of each execution by name", async () => {
  await selectDifference(server.dependencies.db, { minuend: 9, subtrahend: 1 });

  const rows = await selectDifference(server.dependencies.db, { subtrahend: 2, minuend: 7 });

  expect(rows).toEqual([{ differenceValue: 5 }]);
});

it("prepares one statement for repeated executions", async () => {
  await selectDifference(server.dependencies.db, { minuend: 9, subtrahend: 1 });
  await selectDifference(server.dependencies.db, { minuend: 7, subtrahend: 2 });

  const { rowCount } = await server.dependencies.pool.query(
    "select from pg_prepared_statements where statement like '%difference_value%'",
  );

  expect(rowCount).toBe(1);
});

it("keeps answering after another instance's migration adds columns", async () => {
  await bookAndReadStatuses();

  await addColumnToEveryTable();

  expect(await bookAndReadStatuses()).toEqual([200, 200, 200, 200, 200]);
});
