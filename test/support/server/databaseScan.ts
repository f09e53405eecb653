/** The tables, pg-boss's included, in which any column of any row contains one of `values`. */
export async function findTablesContaining({ dependencies: { pool } }, values) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'pgboss')`);
  const selects = tables.map(
    ({ name }) => `select '${name}' as name from ${name} as entry where entry::text ilike any ($1)`,
  );
  const { rows } = await pool.query(selects.join(" union "), [values.map((value) => `%${value}%`)]);
  return rows.map(({ name }) => name).sort();
}

export async function countRows({ dependencies: { pool } }, tableName) {
  return (await pool.query(`select count(*) from ${tableName}`)).rows[0].count;
}
