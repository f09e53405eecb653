import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { createApiClient } from "../../support/factories/apiClient";
import { createRequestedBooking, fetchBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { registerDevice } from "../../support/factories/notifications";
import { NPM_RUN_COMMAND, spawnProcess } from "../../support/production/serverProcess";
import { setUpDeployment, setUpInstance } from "../../support/production/setUpDeployment";

const deployment = setUpDeployment();
const instance = setUpInstance(deployment, {
  PUSH_SENDER_MODULE: "test/fakes/pushSenderModule.ts",
});
const anonymous = createApiClient(instance);

describe("production server", () => {
  it.each([
    ["get", "/dev"],
    ["post", "/dev/clock"],
    ["get", "/metrics"],
  ])("answers 404 to %s %s", async (method, path) => {
    expect((await anonymous[method](path)).status).toBe(404);
  });

  it("logs a request under the id in its x-request-id header", async () => {
    const { headers } = await anonymous.get("/health");

    await expect
      .poll(() => instance.logLines.join())
      .toContain(`"id":"${headers["x-request-id"]}"`);
  });

  it("keeps an idle connection open for 660 seconds", async () => {
    const { headers } = await fetch(`${instance.url}/health`);

    expect(headers.get("keep-alive")).toBe("timeout=660");
  });

  it("reports request latency by route pattern on METRICS_PORT", async () => {
    await anonymous.get("/bookings/first");
    await anonymous.get("/bookings/second");

    expect(await (await fetch(instance.metricsUrl)).text()).toContain(
      'meumocho_http_request_duration_seconds_count{method="GET",route="/bookings/:id",status="401"} 2',
    );
  });

  it("sends a push message through PUSH_SENDER_MODULE", async () => {
    const { booking, dentist, owner } = await createRequestedBooking(deployment.devServer);
    await registerDevice(dentist, "device-token");
    const pushLine = instance.waitForLogLine("pushMessage");

    await createApiClient(instance, owner.session).post(`/bookings/${booking.id}/accept`);

    expect(JSON.parse(await pushLine).pushMessage).toMatchObject({
      pushId: "device-token",
      data: { bookingId: booking.id },
    });
  });
});

describe("npm run operator:settle-refund", () => {
  async function createDeclinedBooking(refundOutcome) {
    const { devServer } = deployment;
    await setProviderBehaviour(devServer.provider, { refundOutcome });
    const { booking, dentist, owner } = await createRequestedBooking(devServer);
    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(devServer);
    return { booking, dentist };
  }

  function settleRefund(booking) {
    const command = [...NPM_RUN_COMMAND, "operator:settle-refund", "--"];
    return spawnProcess(deployment.settings, [...command, booking.id, "--reason", "Pix E123"]).exit;
  }

  it("records a failed refund as succeeded", async () => {
    const { booking, dentist } = await createDeclinedBooking("failed");

    const { code } = await settleRefund(booking);

    expect(code).toBe(0);
    expect((await fetchBooking(dentist, booking)).refundStatus).toBe("succeeded");
  });

  it("exits with code 1 for a refund that the provider has made", async () => {
    const { booking } = await createDeclinedBooking("succeeded");

    expect(await settleRefund(booking)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('has no refund in status "manual_action_required"'),
    });
  });
});
