import { expect, it, vi } from 'vitest';
import { createBatchQuery } from '../../src/db/batchQuery.js';

const SQL = 'SELECT * FROM unnest($1::text[], $2::integer[]) AS batch (id, value)';

function createEchoQuery() {
  const queryRows = vi.fn(async (_sql, [ids, values]) =>
    ids.map((id, index) => ({ id, value: values[index] })),
  );
  return { queryRows, query: createBatchQuery({ queryRows }, SQL) };
}

it('answers concurrent calls from one query, each with its own row', async () => {
  const { queryRows, query } = createEchoQuery();

  const rows = await Promise.all([query('b', 2), query('a', 1)]);

  expect(rows.map((row) => row.value)).toEqual([2, 1]);
  expect(queryRows).toHaveBeenCalledOnce();
});

it('applies the last values of a repeated id', async () => {
  const { query } = createEchoQuery();

  const rows = await Promise.all([query('a', 1), query('a', 2)]);

  expect(rows.map((row) => row.value)).toEqual([2, 2]);
});

it('puts a call that is made during a query in the next batch', async () => {
  const { queryRows, query } = createEchoQuery();
  let laterCall;
  queryRows.mockImplementationOnce(async () => {
    laterCall = query('a', 2);
    return [{ id: 'a', value: 1 }];
  });

  await query('a', 1);

  expect(await laterCall).toEqual({ id: 'a', value: 2 });
});

it('rejects only the calls of a batch that fails', async () => {
  const { queryRows, query } = createEchoQuery();
  queryRows.mockRejectedValueOnce(new Error('Connection terminated'));

  await expect(query('a', 1)).rejects.toThrow('Connection terminated');

  expect(await query('a', 2)).toEqual({ id: 'a', value: 2 });
});
