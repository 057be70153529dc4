import { PAGE_LIMITS } from '@manita/rules/limits.js';
import { idSchema, timestampSchema } from '@manita/rules/validation.js';
import { z } from 'zod';

export const MIN_ID = '00000000-0000-0000-0000-000000000000';
const ITERATION_PAGE_SIZE = 1000;

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    // The tuple schema rejects the undecoded string and names the field.
    return cursor;
  }
}

/** Creates the `?cursor&limit` schema of a list. A cursor is the sort key of the last row. */
export function createPageSchema(...sortKeySchemas) {
  const cursorSchema = z.string().max(500).transform(decodeCursor).pipe(z.tuple(sortKeySchemas));
  return z.object({
    cursor: z.preprocess((cursor) => cursor || undefined, cursorSchema.optional()).optional(),
    limit: z.coerce.number().int().min(1).max(PAGE_LIMITS.max).default(PAGE_LIMITS.default),
  });
}

/** Builds `{ items, nextCursor }` from `rows`, which must be fetched with `limit + 1`. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const sortKey = JSON.stringify(getSortKey(items.at(-1)));
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}

export const newestFirstPageSchema = createPageSchema(timestampSchema, idSchema);

/** Pages a query by descending `[timeColumn, idColumn]`, both selected under their own names. */
export async function fetchNewestFirst(query, { cursor, limit }, sortColumns) {
  if (cursor) query.whereRaw('(??, ??) < (?, ?)', [...sortColumns, ...cursor]);
  const rows = await query
    .orderBy(sortColumns.map((column) => ({ column, order: 'desc' })))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => sortColumns.map((column) => row[column.split('.').pop()]));
}

/** Yields every item of a list. `fetchPage` takes `{ cursor, limit }`. */
export async function* iterateItems(fetchPage) {
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: ITERATION_PAGE_SIZE });
    yield* page.items;
    cursor = page.nextCursor && decodeCursor(page.nextCursor);
  } while (cursor);
}
