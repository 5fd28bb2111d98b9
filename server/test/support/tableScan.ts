import { pool } from './testServer.js';

/** Maps the name of each table to its rows that contain `text` in any column, as sorted text. */
export async function findRowsContaining(text) {
  const { rows: tables } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(
      `SELECT record::text FROM ${tablename} AS record WHERE strpos(record::text, $1) > 0 ORDER BY 1`,
      [text],
    );
    if (rows.length > 0) {
      rowsByTable[tablename] = rows.map((row) => row.record);
    }
  }
  return rowsByTable;
}

export async function findTablesContaining(text) {
  return Object.keys(await findRowsContaining(text));
}
