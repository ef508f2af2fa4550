export function runSql(server, statement, values) {
  return server.context.database.queryRows(statement, values);
}
