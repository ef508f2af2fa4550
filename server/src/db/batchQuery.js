import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function of `(id, ...values)` whose concurrent calls share one run of `sql`. Each
 * parameter of `sql` is an array with an element per id, and a call resolves to the row with its
 * `id`, if any. Of several calls with one id, the last one's values apply.
 *
 * A batch starts as soon as the previous one has ended, so a call on an idle server does not wait,
 * and a call never gets the result of a query that started before it.
 *
 * @param {import('./database.js').Queryable} queryable
 */
export function createBatchQuery(queryable, sql) {
  let nextBatch;
  let previousResult;

  async function runBatch(valuesById) {
    await Promise.allSettled([previousResult, setImmediate()]);
    nextBatch = undefined;
    const calls = Array.from(valuesById, ([id, values]) => [id, ...values]);
    const columns = calls[0].map((_value, index) => calls.map((call) => call[index]));
    const rows = await queryable.queryRows(sql, columns);
    return new Map(rows.map((row) => [row.id, row]));
  }

  return async (id, ...values) => {
    if (!nextBatch) {
      const valuesById = new Map();
      nextBatch = { valuesById, result: runBatch(valuesById) };
      previousResult = nextBatch.result;
    }
    nextBatch.valuesById.set(id, values);
    const rowsById = await nextBatch.result;
    return rowsById.get(id);
  };
}
