// SQL for the position that parseCursor returns, bound as $1 and $2. On the first page it lies
// beyond every row. `$1 IS NULL OR …` would keep a prepared statement from seeking in the index.
export const NEWEST_FIRST_CURSOR = `(coalesce($1::timestamptz, 'infinity'), $2)`;
export const OLDEST_FIRST_CURSOR = `(coalesce($1::timestamptz, '-infinity'), $2)`;
