import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { queryJsonRows, type JsonRow } from './jsonRows.js';

/** Small enough that a burst of requests still spreads over several connections. */
const MAX_BATCH_SIZE = 8;

interface BatchedStatement<Input> {
  name: string;
  /** The PostgreSQL type of each field of the input. */
  inputTypes: Record<keyof Input, string>;
  /** A SELECT for one caller. It reads its parameters from the row `input`, as `input."userId"`. */
  text: string;
}

/**
 * Defines a frequent read. Calls in the same iteration of the event loop share one statement, which
 * saves a round trip and the plan's initialization for each. Nothing is cached.
 * Validate the input first: a value that PostgreSQL rejects fails the whole batch.
 */
export function defineBatchedQuery<Input, Row>({
  name,
  inputTypes,
  text,
}: BatchedStatement<Input>): (pool: Pool, input: Input) => Promise<JsonRow<Row>[]> {
  const inputColumns = Object.entries<string>(inputTypes).map(
    ([field, type]) => `"${field}" ${type}`,
  );
  const batchText = `
    SELECT ARRAY(SELECT result_row FROM (${text}) AS result_row) AS rows
    FROM ROWS FROM (json_to_recordset($1) AS (${inputColumns.join(', ')})) WITH ORDINALITY AS input
    ORDER BY input.ordinality`;
  const loadersByPool = new WeakMap<Pool, DataLoader<Input, JsonRow<Row>[]>>();

  async function queryBatch(pool: Pool, inputs: readonly Input[]): Promise<JsonRow<Row>[][]> {
    const results = await queryJsonRows<{ rows: JsonRow<Row>[] }>(pool, {
      name,
      text: batchText,
      values: [JSON.stringify(inputs)],
    });
    return results.map((result) => result.rows);
  }

  return (pool, input) => {
    let loader = loadersByPool.get(pool);
    if (!loader) {
      loader = new DataLoader((inputs) => queryBatch(pool, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
      });
      loadersByPool.set(pool, loader);
    }
    return loader.load(input);
  };
}
