import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/meumocho_dev";

/** `DATABASE_URL`, or the URL of database `name` on the same server. */
export function getDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (name) url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseConnectionError extends Error {}

async function runAsAdministrator<Result>(
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new DatabaseConnectionError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(name: string, templateName = "template0"): Promise<void> {
  return runAsAdministrator(async (client) => {
    // Two dev servers can start together.
    await client.query("select pg_advisory_lock(hashtext($1))", [name]);
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });
}

export async function listDatabaseNames(prefix: string): Promise<string[]> {
  const { rows } = await runAsAdministrator((client) =>
    client.query("select datname from pg_database where starts_with(datname, $1)", [prefix]),
  );
  return rows.map(({ datname }) => datname);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAsAdministrator((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
