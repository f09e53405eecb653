import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const CRASH = {
  message: "TypeError: undefined is not a function",
  stack:
    "at BookingScreen (index.android.bundle:1:482113)\nat renderWithHooks (index.android.bundle:1:90211)",
  appVersion: "1.4.0",
  platform: "android",
};

function findCrashLogEntry() {
  return server.logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === "app crashed");
}

describe("POST /crash-reports", () => {
  it("logs the report with the id of the signed-in user", async () => {
    const dentist = await createDentist(server);

    const response = await dentist.post("/crash-reports", CRASH);

    expect(response.status).toBe(204);
    expect(findCrashLogEntry()).toMatchObject({ crash: CRASH, userId: dentist.id });
  });

  it.each([
    ["no token", {}],
    ["an invalid token", { authorization: "Bearer invalid" }],
  ])("logs a null user id for a request with %s", async (_name, headers) => {
    const response = await createApiClient(server).post("/crash-reports", CRASH, headers);

    expect(response.status).toBe(204);
    expect(findCrashLogEntry()).toMatchObject({ crash: CRASH, userId: null });
  });

  it("truncates the message to 1,000 characters and the stack to 8,000", async () => {
    const body = { ...CRASH, message: "m".repeat(5000), stack: "s".repeat(50_000) };

    await createApiClient(server).post("/crash-reports", body);

    const { message, stack } = findCrashLogEntry().crash;
    expect([message.length, stack.length]).toEqual([1000, 8000]);
  });

  it("redacts coordinates", async () => {
    const message = "GET /offices?lat=-23.561414&lng=-46.655881 failed";

    await createApiClient(server).post("/crash-reports", { ...CRASH, message });

    expect(findCrashLogEntry().crash.message).toBe(
      "GET /offices?lat=[redacted]&lng=[redacted] failed",
    );
  });

  it.each(["accessToken", "refreshToken"])("redacts the %s", async (tokenName) => {
    const dentist = await createDentist(server);

    await dentist.post("/crash-reports", {
      ...CRASH,
      stack: `token ${dentist.session[tokenName]} refused`,
    });

    expect(findCrashLogEntry().crash.stack).toBe("token [redacted] refused");
  });
});
