import pg from "pg";

import { createDatabase } from "../../../db/database";
import { insertStreets } from "../streets";
import { readCnefeAddresses, type CnefeAddress } from "./cnefeReader";
import { toProperCase } from "./properCase";
import { clearPlaceholderCeps, mergeAdjacentSegments } from "./segmentCleanup";
import { listStagedSegments, stageAddresses, type Segment } from "./staging";

type ProgressListener = (message: string) => void;

const PROGRESS_INTERVAL_ROWS = 250_000;
// Matches a street type without a name, or a placeholder such as "SEM NOME".
const UNNAMED_STREET = /^\S*$|\bSEM (?:DENOMINACAO|NOME|IDENTIFICACAO)\b/i;

async function* trackProgress(
  addresses: AsyncIterable<CnefeAddress>,
  onProgress: ProgressListener,
): AsyncGenerator<CnefeAddress> {
  let addressCount = 0;
  for await (const address of addresses) {
    yield address;
    addressCount += 1;
    if (addressCount % PROGRESS_INTERVAL_ROWS === 0) onProgress(`read ${addressCount} addresses`);
  }
  onProgress(`grouping ${addressCount} addresses`);
}

function toStreets(segments: Segment[]): Segment[] {
  const namedSegments = segments.filter(({ street }) => !UNNAMED_STREET.test(street));
  return mergeAdjacentSegments(clearPlaceholderCeps(namedSegments)).map((segment) => ({
    ...segment,
    street: toProperCase(segment.street),
    neighbourhood: toProperCase(segment.neighbourhood),
    lat: Number(segment.lat.toFixed(6)),
    lng: Number(segment.lng.toFixed(6)),
  }));
}

/**
 * Replaces the streets of each municipality in a CNEFE file, in one transaction that starts after
 * the whole file has been validated. Returns the number of streets.
 */
export async function importStreetFile(
  databaseUrl: string,
  filePath: string,
  onProgress: ProgressListener,
): Promise<number> {
  // Not the server's pool, whose statement timeout is too short for a state's file.
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const stagingClient = await pool.connect();
  try {
    const addresses = trackProgress(readCnefeAddresses(filePath), onProgress);
    const ibgeCodes = await stageAddresses(stagingClient, addresses);
    if (ibgeCodes.length === 0) throw new Error("the file has no addresses");

    // Held until the connection closes. Concurrent imports of one municipality would mix their rows.
    await stagingClient.query("select pg_advisory_lock(hashtext('meumocho street import'))");
    let streetCount = 0;
    await createDatabase(pool)
      .transaction()
      .execute(async (transaction) => {
        for (const [index, ibgeCode] of ibgeCodes.entries()) {
          onProgress(`writing municipality ${ibgeCode} (${index + 1} of ${ibgeCodes.length})`);
          const streets = toStreets(await listStagedSegments(stagingClient, ibgeCode));
          await transaction.deleteFrom("streets").where("cityCode", "=", ibgeCode).execute();
          await insertStreets(transaction, streets);
          streetCount += streets.length;
        }
      });
    await stagingClient.query("analyze streets");
    return streetCount;
  } finally {
    stagingClient.release();
    await pool.end();
  }
}
