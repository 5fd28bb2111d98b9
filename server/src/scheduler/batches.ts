import type { PoolClient, QueryResultRow } from 'pg';
import { TEAM_SIZE } from '../rules/standings.js';

// Batches bound a step's memory and the time for which it blocks the event loop.
export const TEAM_BATCH_SIZE = 1000;
export const RUNNER_BATCH_SIZE = TEAM_BATCH_SIZE * TEAM_SIZE;

export function* splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    yield items.slice(startIndex, startIndex + batchSize);
  }
}

/** Reads a query through a cursor. `client` must be in a transaction with no other open cursor. */
export async function* fetchInBatches<Row extends QueryResultRow>(
  client: PoolClient,
  { text, values, batchSize }: { text: string; values: unknown[]; batchSize: number },
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batch_cursor NO SCROLL CURSOR FOR ${text}`, values);
  for (;;) {
    const { rows } = await client.query<Row>(`FETCH ${batchSize} FROM batch_cursor`);
    if (rows.length === 0) {
      break;
    }
    yield rows;
  }
  await client.query('CLOSE batch_cursor');
}
