import { expect, it } from "vitest";

import { createConfirmedSeries } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { findAuditViolations } from "../../support/server/audit";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

it("findAuditViolations reports a refund on the wrong date, although its payment's sums agree", async () => {
  const { pool } = server.dependencies;
  const { owner, series } = await createConfirmedSeries(server);
  const [cancelledBooking, otherBooking] = series.bookings;
  await owner.post(`/bookings/${cancelledBooking.id}/cancel`);
  const now = await runDueJobs(server);

  await pool.query("update refunds set booking_id = $1", [otherBooking.id]);

  expect(await findAuditViolations({ pool, now })).toEqual([
    `booking lacks the refund that the rules grant: ${cancelledBooking.id}`,
    `server refunded more than was granted: ${otherBooking.id}`,
    `fully refunded booking is not cancelled: ${otherBooking.id}`,
    `payment does not reconcile: ${series.id} refund_missing`,
  ]);
});
