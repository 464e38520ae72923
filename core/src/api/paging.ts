import { z } from 'zod';

export const MAX_PAGE_SIZE = 200;

export const pageQuery = z.object({
  limit: z.coerce.number<number | string>().int().min(1).max(MAX_PAGE_SIZE).default(20),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
