import { endpoints } from "@meumocho/contracts";
import { insertStreets } from "@meumocho/server/modules/locations/streets";
import { addMilliseconds, DAY_MS } from "@meumocho/server/time/durations";
import { toLocalDate } from "@meumocho/server/time/timeZones";
import pg from "pg";

import { startDevServer, type DevServerOptions } from "../devServer";
import { TEST_LOGINS } from "../testLogins";
import type { DevServer } from "../types";
import { loadSeedData } from "./data/loadSeedData";
import { insertSeedPhotos, storeSeedPhotos } from "./media/storeSeedPhotos";
import { seedCurrentBookings, seedPastBookings, type SeedContext } from "./seedBookings";
import { callEndpoint, signUp } from "./seedClient";
import { seedOffice, type SeededOffice } from "./seedOffice";
import { seedOwnerWeek } from "./seedOwnerWeek";

const TEST_DENTIST = {
  ...TEST_LOGINS.dentist,
  fullName: "Marina Albuquerque",
  phone: "11 98765-0101",
  cro: "CRO-SP 148230",
};
const TEST_OWNER = { ...TEST_LOGINS.owner, fullName: "Ricardo Tanaka", phone: "11 98765-0202" };

async function insertSeedData(
  { dependencies, jobRunner, url }: DevServer,
  rewindClock: SeedContext["rewindClock"],
): Promise<void> {
  const data = loadSeedData();
  const { password } = TEST_LOGINS.owner;
  const testDentist = await signUp(url, TEST_DENTIST, "dentist");
  const testOwner = await signUp(url, TEST_OWNER, "advertiser");
  const dentists = await Promise.all(
    data.dentists.map((user) => signUp(url, { ...user, password }, "dentist")),
  );
  const owners = await Promise.all(
    data.owners.map((user) => signUp(url, { ...user, password }, "advertiser")),
  );

  await insertStreets(dependencies.db, data.streets);
  await storeSeedPhotos(dependencies.mediaStorage);
  const offices: SeededOffice[] = [];
  for (const [index, office] of data.offices.entries()) {
    const ownerIndex = data.owners.findIndex(({ email }) => email === office.ownerEmail);
    const owner = owners[ownerIndex] ?? testOwner;
    const addPhotos = ({ id }: SeededOffice): Promise<void> =>
      insertSeedPhotos(dependencies.db, id, index);
    offices.push(await seedOffice(owner, office, index, addPhotos));
  }
  // Occupancy counts free periods from `created_at`, which must precede the past bookings.
  await dependencies.pool.query("update offices set created_at = created_at - interval '1 year'");
  for (const office of offices.slice(4, 6)) {
    await callEndpoint(testDentist, endpoints.addFavourite, { params: office });
  }

  const context = { testDentist, dentists, offices, rewindClock };
  const today = toLocalDate(dependencies.clock.now(), "America/Sao_Paulo");
  await seedPastBookings(context, data.reviews);
  await seedOwnerWeek(context, today);
  await callEndpoint(testDentist, endpoints.markAllNotificationsRead, {});
  await callEndpoint(testOwner, endpoints.markAllNotificationsRead, {});
  await seedCurrentBookings(context);

  // The queued e-mail and push jobs have no recipient, and take seconds to run.
  await dependencies.jobQueue.clearStorage();
  // `emailConfirmedAt` is set after the jobs have run, so that seeded notifications are not e-mailed.
  await jobRunner.runDueJobs();
  await dependencies.db
    .updateTable("users")
    .set({ emailConfirmedAt: dependencies.clock.now() })
    .where("email", "in", [TEST_DENTIST.email, TEST_OWNER.email])
    .execute();
}

/** Seeds through the API of a temporary server whose clock can be rewound, so all rules apply. */
async function runSeedServer(options: DevServerOptions): Promise<void> {
  let daysAgo = 0;
  const seedServer = await startDevServer({
    ...options,
    settings: { ...options.settings, PORT: "0", MAX_REQUESTS_PER_MINUTE_PER_IP: "0" },
    baseClock: { now: () => addMilliseconds(options.baseClock.now(), -daysAgo * DAY_MS) },
  });
  try {
    await insertSeedData(seedServer, (dayCount) => (daysAgo = dayCount));
  } finally {
    await seedServer.stop();
  }
}

/** Seeds a database once. A second instance that starts meanwhile waits for it. */
export async function seedDatabase(options: DevServerOptions): Promise<void> {
  const client = new pg.Client(options.settings.DATABASE_URL);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('dev_seed'))");
    const { rowCount } = await client.query("select from pg_namespace where nspname = 'dev_seed'");
    if (rowCount) return;

    console.log("Seeding the demo data, on this first start only...");
    // The empty schema marks the database as seeded.
    await client.query("create schema dev_seed");
    await runSeedServer(options);
  } finally {
    await client.end();
  }
}
