/** Empties every table and restores the default settings. */
export async function resetDatabase(database) {
  const tables = await database.queryRows(`
    SELECT quote_ident(tablename) AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations' ORDER BY name`);
  // Foreign keys are checked at the end of the one statement. TRUNCATE is slower on small tables.
  const deletions = tables.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await database.queryRows(`WITH ${deletions.join(', ')} SELECT`);
  await database.queryRows('INSERT INTO settings DEFAULT VALUES');
}
