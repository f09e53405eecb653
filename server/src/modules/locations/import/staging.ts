// Addresses are grouped in temporary tables, so the importer's memory does not grow with the file.
import { pipeline } from "node:stream/promises";

import type { PoolClient } from "pg";
import { from as copyFrom } from "pg-copy-streams";

import type { NewStreet } from "../streets";
import type { CnefeAddress } from "./cnefeReader";

/** The addresses that share a street name, a neighbourhood and a CEP. */
export type Segment = Required<NewStreet>;

const COPY_CHUNK_LENGTH = 65_536;

async function* toCopyChunks(addresses: AsyncIterable<CnefeAddress>): AsyncGenerator<string> {
  let chunk = "";
  for await (const { ibgeCode, street, neighbourhood, cep, lat, lng, isPrecise } of addresses) {
    // The reader refuses control characters, which leaves the backslash to escape.
    const line = [ibgeCode, street, neighbourhood, cep, lat, lng, isPrecise].join("\t");
    chunk += `${line.replaceAll("\\", "\\\\")}\n`;
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = "";
    }
  }
  yield chunk;
}

/** Returns the IBGE codes of the municipalities that `addresses` cover. */
export async function stageAddresses(
  client: PoolClient,
  addresses: AsyncIterable<CnefeAddress>,
): Promise<number[]> {
  await client.query(`
    create temporary table staged_addresses (
      city_code integer, street text collate "C", neighbourhood text collate "C",
      cep text collate "C", lat double precision, lng double precision, is_precise boolean
    )`);
  await pipeline(
    toCopyChunks(addresses),
    client.query(copyFrom("copy staged_addresses from stdin")),
  );

  // The median ignores misplaced points. Imprecise points count only where there are no others.
  await client.query(`
    create temporary table staged_segments as
    select city_code, street, neighbourhood, nullif(cep, '') as cep, count(*)::integer as address_count,
      coalesce(
        percentile_cont(0.5) within group (order by lat) filter (where is_precise), avg(lat)
      ) as lat,
      coalesce(
        percentile_cont(0.5) within group (order by lng) filter (where is_precise), avg(lng)
      ) as lng
    from staged_addresses
    group by city_code, street, neighbourhood, cep;

    create index on staged_segments (city_code)`);
  const { rows } = await client.query<{ code: number }>(
    "select distinct city_code as code from staged_segments order by code",
  );
  return rows.map(({ code }) => code);
}

/** In descending order of `addressCount`. */
export async function listStagedSegments(client: PoolClient, ibgeCode: number): Promise<Segment[]> {
  const { rows } = await client.query<Segment>(
    `select city_code as "ibgeCode", street, neighbourhood, cep, lat, lng, address_count as "addressCount"
     from staged_segments
     where city_code = $1
     order by address_count desc, street, neighbourhood, cep`,
    [ibgeCode],
  );
  return rows;
}
