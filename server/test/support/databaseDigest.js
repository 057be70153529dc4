const MUTABLE_TABLES_SQL = `
  select tablename from pg_tables
  where schemaname = 'public' and tablename not in ('places', 'place_names', 'sessions')`;

/** Returns a hash of each table's rows, to prove that a request wrote nothing. */
export async function getDatabaseDigest({ db }) {
  const { rows: tables } = await db.raw(MUTABLE_TABLES_SQL);
  const columns = tables.map(
    ({ tablename }) => `(select sum(hashtext(t::text))::text from ${tablename} t) as ${tablename}`,
  );
  const { rows } = await db.raw(`select ${columns.join(', ')}`);
  return rows[0];
}
