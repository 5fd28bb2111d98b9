import type { Queryable } from './pool.js';

/** `Row` as JSON carries it: each Date is an ISO 8601 string. */
export type JsonRow<Row> = { [Key in keyof Row]: Row[Key] extends Date ? string : Row[Key] };

/**
 * Runs a prepared SELECT and receives its rows as one JSON value. For the frequent reads, this
 * costs Node less time than pg's decoding of each column and cell.
 */
export async function queryJsonRows<Row>(
  db: Queryable,
  { name, text, values }: { name: string; text: string; values: unknown[] },
): Promise<JsonRow<Row>[]> {
  const { rows } = await db.query<{ json: JsonRow<Row>[] }>(
    { name, text: `SELECT to_json(ARRAY(SELECT json_row FROM (${text}) AS json_row)) AS json` },
    values,
  );
  return rows[0]!.json;
}
