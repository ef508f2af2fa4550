import pg from 'pg';
import { createBatchQuery } from './batchQuery.js';
import { isDatabaseUnavailableError } from './connectionErrors.js';

const CONNECTION_TIMEOUT_MS = 2_000;
const QUERY_TIMEOUT_MS = 5_000;
// Frees the locks of a server process that vanished without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * What the database and a transaction both offer. Column names arrive in camelCase. `sql` is one
 * statement, prepared once per connection, so anything that varies belongs in `values`.
 *
 * @typedef {object} Queryable
 * @property {(sql: string, values?: unknown[]) => Promise<object[]>} queryRows
 * @property {(sql: string, values?: unknown[]) => Promise<object | undefined>} queryRow
 *
 * @typedef {Queryable & { afterCommit: (callback: () => void) => void }} Transaction
 */

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
// By default pg turns a date into midnight in the time zone of the process.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}

const statementsBySql = new Map();

function getStatement(sql) {
  if (!statementsBySql.has(sql)) {
    statementsBySql.set(sql, { name: `statement_${statementsBySql.size}`, keys: undefined });
  }
  return statementsBySql.get(sql);
}

function createRow(keys, values) {
  const row = {};
  keys.forEach((key, index) => {
    row[key] = values[index];
  });
  return row;
}

/** @returns {Queryable} */
function createQueryable(client) {
  async function queryRows(sql, values) {
    const statement = getStatement(sql);
    const result = await client.query({
      name: statement.name,
      text: sql,
      values,
      rowMode: 'array',
    });
    statement.keys ??= result.fields.map((field) => convertToCamelCase(field.name));
    return result.rows.map((rowValues) => createRow(statement.keys, rowValues));
  }

  async function queryRow(sql, values) {
    const [row] = await queryRows(sql, values);
    return row;
  }

  return { queryRows, queryRow };
}

export function createPool({ databaseUrl, poolSize, logger, pipeline = false }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    pipeline,
    types: typeParsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An 'error' event with no listener ends the process. The pool reports its idle clients only.
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool) {
  const queryable = createQueryable(pool);
  const batchQueriesBySql = new Map();

  /** For the statements that run on every position report; see createBatchQuery. */
  function queryRowInBatch(sql, values) {
    if (!batchQueriesBySql.has(sql)) batchQueriesBySql.set(sql, createBatchQuery(queryable, sql));
    return batchQueriesBySql.get(sql)(...values);
  }

  /**
   * Runs `operation` in one transaction, then its `afterCommit` callbacks.
   *
   * @template Result
   * @param {(transaction: Transaction) => Promise<Result>} operation
   * @returns {Promise<Result>}
   */
  async function runTransaction(operation) {
    const client = await pool.connect();
    const commitCallbacks = [];
    let result;
    try {
      await client.query('BEGIN');
      result = await operation({
        ...createQueryable(client),
        afterCommit: (callback) => commitCallbacks.push(callback),
      });
      await client.query('COMMIT');
    } catch (error) {
      // Releasing with an error discards the connection, which also rolls back.
      if (isDatabaseUnavailableError(error)) client.release(error);
      else await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
    client.release();
    commitCallbacks.forEach((callback) => callback());
    return result;
  }

  return { ...queryable, queryRowInBatch, runTransaction, close: () => pool.end() };
}
