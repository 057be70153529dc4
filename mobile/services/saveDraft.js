import { AppError } from '@manita/rules/errors.js';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { deleteDraft, getDraft, updateDraft } from '../stores/draftStore.js';

/**
 * Calls `save(values, id)` with the same client-made id on every attempt at a draft, and deletes the
 * draft once it is saved. If the server returns an earlier attempt whose reply was lost and whose
 * values differ, this throws `earlier_attempt_saved` and keeps the newer values under a new id.
 */
export async function saveDraft(draftKey, values, save) {
  const previousId = getDraft(draftKey)?.recordId;
  const recordId = previousId ?? randomUUID();
  updateDraft(draftKey, { recordId });

  const record = await save(values, recordId);
  const isEarlierAttempt =
    previousId &&
    record?.id === previousId &&
    Object.entries(values).some(([name, value]) => !isEqual(record[name], value));
  if (isEarlierAttempt) {
    updateDraft(draftKey, { recordId: undefined });
    throw new AppError('earlier_attempt_saved');
  }
  deleteDraft(draftKey);
  return record;
}
