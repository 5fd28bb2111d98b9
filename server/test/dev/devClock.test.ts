import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadDevClock } from '../../dev/devClock.js';
import { pool } from '../support/testServer.js';

const NOW = new Date('2031-05-05T11:59:59Z');

beforeEach(async () => {
  await pool.query('DROP SCHEMA IF EXISTS dev CASCADE');
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => vi.useRealTimers());

it("does not count the task's duration", async () => {
  const clock = await loadDevClock(pool);

  await clock.runFrozenAt(NOW, async () => vi.advanceTimersByTime(5000));

  expect(clock.getNow()).toEqual(NOW);
});

it('stores no offset when the task fails, so that the next start repeats the seed', async () => {
  const clock = await loadDevClock(pool);

  await expect(clock.runFrozenAt(NOW, () => Promise.reject(new Error('failed')))).rejects.toThrow();

  expect((await loadDevClock(pool)).hasStoredOffset()).toBe(false);
});
