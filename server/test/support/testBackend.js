import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { signInMember } from '@manita/dev/apiClient.js';
import { createCommunity } from '@manita/dev/scenarios.js';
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

  function createMember(displayName = 'Member', profile = {}) {
    return signInMember(backend, randomUUID(), { displayName, ...profile });
  }

  /** Returns `{ community, admin }` and an active member under each of `memberNames`. */
  async function createTimebank(memberNames = [], communityFields = {}) {
    const admin = await createMember('admin');
    const members = await Promise.all(memberNames.map((name) => createMember(name)));
    const community = await createCommunity(admin, { members, ...communityFields });
    const membersByName = Object.fromEntries(members.map((member) => [member.displayName, member]));
    return { community, admin, ...membersByName };
  }

  async function advanceClock(milliseconds) {
    clock.advance(milliseconds);
    await backend.advanceClock(0);
  }

  const getTimeInHours = (hours) => new Date(clock.now().getTime() + hours * HOUR_MS);
  return { ...backend, createMember, createTimebank, advanceClock, getTimeInHours };
}
