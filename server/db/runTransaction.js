/** Logs a failure of `callback`: the caller must still receive the result of its committed write. */
export async function runAfterCommit(context, callback) {
  try {
    await callback(context);
  } catch (error) {
    context.logger.error({ err: error }, 'afterCommit callback failed');
  }
}

/**
 * Runs `work` with a context whose `db` is a transaction. Events and `afterCommit` callbacks wait
 * for the commit and are discarded on rollback. A nested call joins the outer transaction.
 */
export async function runTransaction(context, work) {
  if (context.db.isTransaction) return work(context);

  const callbacks = [];
  const afterCommit = (callback) => callbacks.push(callback);
  const publishEvent = (event) => afterCommit(() => context.publishEvent(event));
  const result = await context.db.transaction((db) =>
    work({ ...context, db, publishEvent, afterCommit }),
  );

  for (const callback of callbacks) await runAfterCommit(context, callback);
  return result;
}
