import { after } from 'node:test';
import { createMemberFactory } from '@manita/dev/fixtures/memberFactory.js';
import { startTemporaryBackend } from '@manita/dev/temporaryDatabase.js';
import { HOUR_MS } from '@manita/rules/time.js';

/** A clock that moves only when it is told to, so that tests can hit exact boundaries. */
function createManualClock() {
  let time = Date.now();
  return {
    now: () => new Date(time),
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

/** Starts the backend of one test file, and stops it after the file's tests. */
export async function startTestBackend(options) {
  const clock = createManualClock();
  const backend = await startTemporaryBackend({ clock, ...options });
  after(backend.stop);

  async function advanceClock(milliseconds) {
    clock.advance(milliseconds);
    await backend.advanceClock(0);
  }

  const getTimeInHours = (hours) => new Date(clock.now().getTime() + hours * HOUR_MS);
  return { ...backend, ...createMemberFactory(backend), advanceClock, getTimeInHours };
}
