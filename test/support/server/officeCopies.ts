import type { TestServer } from "./serverLifecycle";

/** Inserts newer copies of an office, without its media, titled "Sala 1" to "Sala `copyCount`". */
export async function insertOfficeCopies(server: TestServer, officeId: string, copyCount: number) {
  const copiedColumns = `owner_id, status, street, number, neighbourhood, city_code, city, uf,
    time_zone, lat, lng, approximate_lat, approximate_lng`;
  await server.dependencies.pool.query(
    `with copies as (
       insert into offices (title, created_at, ${copiedColumns})
       select 'Sala ' || n, created_at + interval '1 minute', ${copiedColumns}
       from offices, generate_series(1, $2) as n where id = $1
       returning id
     )
     insert into period_prices (office_id, period, price_cents)
     select copies.id, period, price_cents from copies, period_prices where office_id = $1`,
    [officeId, copyCount],
  );
}
