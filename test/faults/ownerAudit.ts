import { getBasePeriods } from "@meumocho/contracts";

const STORED_SLOT_QUERIES = {
  blocks: `
    select office_id, date, period from slot_occupancies
    where booking_id is null or is_blocked_on_release`,
  openings: "select office_id, date, unnest(periods) as period from openings",
};

async function findLostSlots(pool, acknowledged, kind: keyof typeof STORED_SLOT_QUERIES) {
  const { rows } = await pool.query(STORED_SLOT_QUERIES[kind]);
  const storedKeys = new Set(rows.map((row) => `${row.office_id} ${row.date} ${row.period}`));
  return acknowledged[kind]
    .flatMap(({ officeId, date, period }) =>
      getBasePeriods(period).map((basePeriod) => `${officeId} ${date} ${basePeriod}`),
    )
    .filter((key) => !storedKeys.has(key))
    .map((key) => `acknowledged slot is missing from the ${kind}: ${key}`);
}

async function findUnacceptedTrustedBookings(pool, { bookings }) {
  const { rows } = await pool.query(
    `select booking_id from booking_events where type = 'payment_succeeded' and booking_id = any($1)
    except select booking_id from booking_events where type = 'auto_accepted'`,
    [bookings.filter(({ isTrusted }) => isTrusted).map(({ id }) => id)],
  );
  return rows.map((row) => `trusted dentist's booking was not accepted: ${row.booking_id}`);
}

/** Checks the effects of `ownerOperations.ts`. Returns one line per violation. */
export async function findOwnerViolations(pool, acknowledged) {
  return [
    ...(await findLostSlots(pool, acknowledged, "blocks")),
    ...(await findLostSlots(pool, acknowledged, "openings")),
    ...(await findUnacceptedTrustedBookings(pool, acknowledged)),
  ];
}
