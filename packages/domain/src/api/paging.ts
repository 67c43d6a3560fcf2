import { z } from 'zod';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const defaultPageSize = 50;

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(defaultPageSize),
  cursor: z.string().max(4_000).optional(),
});

export type PageQuery = z.output<typeof pageQuery>;
