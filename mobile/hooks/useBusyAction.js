import { useState } from 'react';

/** Tracks an async action that writes nothing to the server, and ignores calls while it runs. */
export function useBusyAction(action) {
  const [status, setStatus] = useState('idle');

  async function runAction() {
    if (status === 'busy') return;
    setStatus('busy');
    setStatus(
      await action().then(
        () => 'idle',
        () => 'failed',
      ),
    );
  }

  return { run: runAction, isBusy: status === 'busy', hasFailed: status === 'failed' };
}
