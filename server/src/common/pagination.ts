import {z} from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageLimitSchema = z.coerce.number().int().min(1).max(500).default(50);

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
  componentName: string,
): z.ZodType<Page<Item>> {
  return z
    .object({items: z.array(itemSchema), nextCursor: z.string().nullable()})
    .meta({id: componentName});
}

/** `rows` must be queried with `limit + 1`; the extra row shows that another page follows. */
export function createPage<Item>(
  rows: readonly Item[],
  limit: number,
  getCursor: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {items, nextCursor: lastItem && rows.length > limit ? getCursor(lastItem) : null};
}
