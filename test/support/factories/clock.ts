import { createApiClient, getSuccessBody } from "./apiClient";

/** Moves the server's clock, runs every job that is due, and returns the new time. */
export async function advanceClock(server, { days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  const advanceMinutes = (days * 24 + hours) * 60 + minutes + seconds / 60;
  const { now } = await getSuccessBody(
    createApiClient(server).post("/dev/clock", { advanceMinutes }),
  );
  return new Date(now);
}

export function runDueJobs(server) {
  return advanceClock(server, {});
}

export async function getServerTime(server) {
  const response = await createApiClient(server).get("/health");
  return new Date(response.headers["x-server-time"]);
}

export async function advanceClockTo(server, instant) {
  const now = await getServerTime(server);
  return advanceClock(server, { seconds: (new Date(instant).getTime() - now.getTime()) / 1000 });
}
