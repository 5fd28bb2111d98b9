import { describe, expect, it } from 'vitest';
import { defineBatchedQuery } from '../../src/db/batchedQuery.js';
import { createTestUser } from '../support/apiClient.js';
import { countStatements } from '../support/databaseProbes.js';
import { pool } from '../support/testServer.js';

const repeatText = defineBatchedQuery({
  name: 'repeatText',
  inputTypes: { text: 'text', rowCount: 'integer' },
  text: 'SELECT input.text FROM generate_series(1, input."rowCount")',
});

describe('a batched query', () => {
  it('gives each concurrent call its own rows, across several batches', async () => {
    const inputs = Array.from({ length: 20 }, (_, index) => ({
      text: `O'Neil "${index}" \\ 李`,
      rowCount: index % 3,
    }));

    const results = await Promise.all(inputs.map((input) => repeatText(pool, input)));

    expect(results).toEqual(inputs.map(({ text, rowCount }) => Array(rowCount).fill({ text })));
  });

  it('executes one statement for two concurrent calls', async () => {
    const statementCount = await countStatements(() =>
      Promise.all(['a', 'b'].map((text) => repeatText(pool, { text, rowCount: 1 }))),
    );

    expect(statementCount).toBe(1);
  });

  it('does not return a row that was deleted after an earlier call', async () => {
    const selectUser = defineBatchedQuery({
      name: 'selectUser',
      inputTypes: { userId: 'uuid' },
      text: 'SELECT id FROM users WHERE id = input."userId"',
    });
    const user = await createTestUser();
    const input = { userId: user.id };
    await selectUser(pool, input);

    await user.api.delete('/me');

    expect(await selectUser(pool, input)).toEqual([]);
  });
});
