import { afterEach, describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { createRequestedBooking, fetchLedger } from "../../support/factories/bookings";
import { createDentist } from "../../support/factories/users";
import { setUpDeployment, setUpInstance } from "../../support/production/setUpDeployment";

const deployment = setUpDeployment();
const instance = setUpInstance(deployment);
const anonymous = createApiClient(instance);

const POLL_OPTIONS = { timeout: 30_000, interval: 200 };

/** Returns once the instance's jobs have run into the outage. */
function startOutage() {
  deployment.databaseProxy.setMode("reset");
  return instance.waitForLogLine("polling failed");
}

function endOutage() {
  deployment.databaseProxy.setMode("forward");
}

afterEach(endOutage);

describe("while the database is down", () => {
  it.each([
    ["/health", { status: 503, code: "service_unavailable" }],
    ["/health/live", { status: "ok" }],
  ])("GET %s answers %j", async (path, expected) => {
    deployment.databaseProxy.setMode("reset");

    expect((await anonymous.get(path)).body).toMatchObject(expected);
  });

  it("answers a signed-in user's search with 503", async () => {
    const { session } = await createDentist(deployment.devServer);
    deployment.databaseProxy.setMode("reset");

    const response = await createApiClient(instance, session).get("/offices");

    expect(response.body).toMatchObject({ status: 503, code: "service_unavailable" });
  });

  it("reports meumocho_database_up as 0", async () => {
    deployment.databaseProxy.setMode("reset");

    expect(await (await fetch(instance.metricsUrl)).text()).toContain("\nmeumocho_database_up 0");
  });
});

describe("after a database outage", () => {
  it("answers the next request", async () => {
    await startOutage();

    endOutage();

    expect((await anonymous.get("/health")).status).toBe(200);
  });

  it("sends a refund that fell due during the outage", async () => {
    const { booking, owner } = await createRequestedBooking(deployment.devServer);
    await startOutage();
    await owner.post(`/bookings/${booking.id}/decline`);

    endOutage();

    await expect
      .poll(() => fetchLedger(deployment.devServer, booking), POLL_OPTIONS)
      .toMatchObject({ refundedCents: 22_000 });
  });

  it("sends an e-mail that was queued during the outage", async () => {
    await startOutage();
    await createDentist(deployment.devServer, { email: "queued@example.com" });

    endOutage();

    await expect
      .poll(() => deployment.devServer.smtpServer.emails.map(({ to }) => to), POLL_OPTIONS)
      .toContain("queued@example.com");
  });
});
