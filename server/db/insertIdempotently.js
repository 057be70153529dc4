import { randomUUID } from 'node:crypto';
import { AppError } from '@manita/rules/errors.js';

/**
 * Inserts a row whose `id` may be client-made. A repeated id yields the first row when its
 * `ownerColumn` matches, and `id_conflict` otherwise. Returns `{ row, isNew }`.
 */
export async function insertIdempotently(db, tableName, values, ownerColumn) {
  const id = values.id ?? randomUUID();
  const [insertedRow] = await db(tableName)
    .insert({ ...values, id }, '*')
    .onConflict('id')
    .ignore();
  if (insertedRow) return { row: insertedRow, isNew: true };

  const row = await db(tableName)
    .where({ id, [ownerColumn]: values[ownerColumn] })
    .first();
  if (!row) throw new AppError('id_conflict');
  return { row, isNew: false };
}
