/** Empties every table and restores the default settings. */
export async function resetDatabase(database) {
  const { tableNames } = await database.queryRow(`
    SELECT string_agg(quote_ident(tablename), ', ') AS table_names
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  await database.runTransaction(async (transaction) => {
    await transaction.queryRows(`TRUNCATE ${tableNames}`);
    await transaction.queryRows('INSERT INTO settings DEFAULT VALUES');
  });
}
