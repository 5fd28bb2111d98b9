import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });

/** ISO 8601 has a year 0000, which PostgreSQL rejects. */
export function hasStorableYear(isoDate: string): boolean {
  return !isoDate.startsWith('0000');
}

export const weekIdSchema = z.iso
  .date()
  .refine(hasStorableYear, 'must be in the year 0001 or later')
  .describe("The ISO date of the week's Monday");

export const pointsSchema = z.number().describe('Points, with at most one decimal');

/** Text that PostgreSQL stores unchanged. */
export const storableTextSchema = z
  .string()
  .refine(
    (text) => !text.includes('\0') && text.isWellFormed(),
    'must not contain NUL or a lone surrogate',
  );
