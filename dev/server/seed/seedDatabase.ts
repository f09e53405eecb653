import { endpoints } from "@meumocho/contracts";
import type { Dependencies } from "@meumocho/server/dependencies";
import { insertStreets } from "@meumocho/server/modules/locations/streets";
import { addMilliseconds, DAY_MS } from "@meumocho/server/time/durations";
import { toLocalDate } from "@meumocho/server/time/timeZones";
import pLimit from "p-limit";
import pg from "pg";

import { startDevServer, type DevServerOptions } from "../devServer";
import { TEST_LOGINS } from "../testLogins";
import type { DevServer } from "../types";
import { getCyclicItem } from "./cyclicItem";
import { loadSeedData, type SeedData } from "./data/loadSeedData";
import { insertSeedPhotos, storeSeedPhotos } from "./media/storeSeedPhotos";
import { seedCurrentBookings, seedPastBookings, type SeedContext } from "./seedBookings";
import { callEndpoint, signUp, type SeedClient } from "./seedClient";
import { seedOffice, uploadVideo, type SeededOffice } from "./seedOffice";
import { seedOwnerWeek } from "./seedOwnerWeek";

const TEST_DENTIST = {
  ...TEST_LOGINS.dentist,
  fullName: "Marina Albuquerque",
  phone: "11 98765-0101",
  cro: "CRO-SP 148230",
};
const TEST_OWNER = { ...TEST_LOGINS.owner, fullName: "Ricardo Tanaka", phone: "11 98765-0202" };

const OFFICE_CONCURRENCY = 4;

async function seedOffices(
  { db, pool }: Dependencies,
  data: SeedData,
  owners: SeedClient[],
  testOwner: SeedClient,
): Promise<SeededOffice[]> {
  const offices = await pLimit(OFFICE_CONCURRENCY).map(data.offices, (office, index) => {
    const ownerIndex = data.owners.findIndex(({ email }) => email === office.ownerEmail);
    const owner = owners[ownerIndex] ?? testOwner;
    return seedOffice(owner, office, ({ id }) => insertSeedPhotos(db, id, index));
  });
  // Occupancy counts free periods from `created_at`, which must precede the past bookings. It also
  // orders an owner's offices.
  await pool.query(
    "update offices set created_at = created_at - make_interval(days => 365 - array_position($1, id))",
    [offices.map(({ id }) => id)],
  );
  return offices;
}

async function insertSeedData(
  { dependencies, jobRunner, url }: DevServer,
  rewindClock: SeedContext["rewindClock"],
): Promise<void> {
  const data = loadSeedData();
  const { password } = TEST_LOGINS.owner;
  const [testDentist, testOwner, dentists, owners] = await Promise.all([
    signUp(url, TEST_DENTIST, "dentist"),
    signUp(url, TEST_OWNER, "advertiser"),
    Promise.all(data.dentists.map((user) => signUp(url, { ...user, password }, "dentist"))),
    Promise.all(data.owners.map((user) => signUp(url, { ...user, password }, "advertiser"))),
  ]);

  await insertStreets(dependencies.db, data.streets);
  const offices = await seedOffices(dependencies, data, owners, testOwner);
  for (const office of offices.slice(4, 6)) {
    await callEndpoint(testDentist, endpoints.addFavourite, { params: office });
  }

  const today = toLocalDate(dependencies.clock.now(), "America/Sao_Paulo");
  const context = { testDentist, dentists, offices, today, rewindClock };
  await Promise.all([
    seedPastBookings(context, data.reviews),
    storeSeedPhotos(dependencies.mediaStorage),
    uploadVideo(getCyclicItem(offices, 0)),
  ]);
  // The reminders of reviewed bookings send nothing, and each takes a transaction to process.
  await dependencies.db.deleteFrom("reminders").execute();
  await seedOwnerWeek(context);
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
