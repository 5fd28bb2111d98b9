import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });

export const weekIdSchema = z.iso.date().describe("The ISO date of the week's Monday");

export const pointsSchema = z.number().describe('Points, with at most one decimal');

/** Text that PostgreSQL stores unchanged. */
export const storableTextSchema = z
  .string()
  .refine(
    (text) => !text.includes('\0') && text.isWellFormed(),
    'must not contain NUL or a lone surrogate',
  );
