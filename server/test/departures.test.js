import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createExperience, createItem, createJob } from '@manita/dev/scenarios.js';
import { HOUR_MS } from '@manita/rules/time.js';
import { range } from 'es-toolkit';
import { assertAuditPasses, assertBalance, assertError, assertPost } from './support/assertions.js';
import { listValues } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

const DEPARTURES = {
  leaving: ({ community, departing }) => departing.post(`/communities/${community.id}/leave`),
  removal: ({ community, admin, departing }) =>
    admin.post(`/communities/${community.id}/members/${departing.id}/remove`),
  deletion: ({ departing }) => departing.delete('/me'),
};

for (const [departureName, depart] of Object.entries(DEPARTURES)) {
  describe(departureName, () => {
    const createFixture = () => backend.createTimebank(['departing', 'other']);

    test("takes the person's posts off the board and refunds their guests once", async () => {
      const fixture = await createFixture();
      const { community, departing, other } = fixture;
      await createJob(community, { author: departing });
      await createItem(community, { author: departing, reservedFor: other });
      const experience = await createExperience(community, {
        host: departing,
        startsAt: backend.getTimeInHours(2),
      });
      await other.post(`/posts/${experience.id}/book`);
      await depart(fixture);
      assert.deepEqual(await listValues(other, `/posts?communityId=${community.id}`, 'id'), []);
      assert.deepEqual(await listValues(other, '/wallet', 'hours'), [1, -1]);
    });

    test('does not refund an experience that has started', async () => {
      const fixture = await createFixture();
      const { community, departing, other } = fixture;
      const experience = await createExperience(community, {
        host: departing,
        startsAt: backend.getTimeInHours(1),
      });
      await other.post(`/posts/${experience.id}/book`);
      await backend.advanceClock(HOUR_MS);
      await depart(fixture);
      await assertBalance(other, -1);
    });

    test('cancels their assigned jobs', async () => {
      const fixture = await createFixture();
      const { community, departing, other } = fixture;
      const job = await createJob(community, {
        author: departing,
        helper: other,
        status: 'assigned',
      });
      await depart(fixture);
      await assertPost(other, job, { status: 'cancelled' });
    });

    test('reopens what was assigned or reserved to them', async () => {
      const fixture = await createFixture();
      const { community, departing, other } = fixture;
      const job = await createJob(community, {
        author: other,
        helper: departing,
        status: 'assigned',
      });
      const item = await createItem(community, { author: other, reservedFor: departing });
      await depart(fixture);
      await assertPost(other, job, { status: 'open', applicants: [] });
      await assertPost(other, item, { status: 'open' });
    });

    test('cancels their bookings under the 24-hour rule', async () => {
      const fixture = await createFixture();
      const { community, departing, other: host } = fixture;
      for (const [hoursToStart, credits] of [
        [25, 1],
        [23, 2],
      ]) {
        const experience = await createExperience(community, {
          host,
          credits,
          startsAt: backend.getTimeInHours(hoursToStart),
        });
        await departing.post(`/posts/${experience.id}/book`);
      }
      await depart(fixture);
      await assertBalance(host, 2);
    });

    test('keeps the work that they finished payable', async () => {
      const fixture = await createFixture();
      const { community, departing, other } = fixture;
      const job = await createJob(community, {
        author: other,
        helper: departing,
        status: 'done_pending',
      });
      await depart(fixture);
      await other.post(`/jobs/${job.id}/confirm`);
      await assertBalance(other, -2);
    });
  });
}

test('a removed author can still open and pay a finished job in an approval community', async () => {
  const fixture = await backend.createTimebank(['departing'], { joinMode: 'approval' });
  const { community, admin, departing } = fixture;
  const job = await createJob(community, {
    author: departing,
    helper: admin,
    status: 'done_pending',
  });
  await DEPARTURES.removal(fixture);
  await assertPost(departing, job, { owedHours: 2 });
  assert.equal((await departing.post(`/jobs/${job.id}/confirm`)).status, 'completed');
});

test('a removed guest can no longer read the experience in an approval community', async () => {
  const fixture = await backend.createTimebank(['departing'], { joinMode: 'approval' });
  const { community, admin, departing } = fixture;
  const { id } = await createExperience(community, {
    host: admin,
    startsAt: backend.getTimeInHours(48),
  });
  await departing.post(`/posts/${id}/book`);
  await DEPARTURES.removal(fixture);
  assertError(await departing.request('get', `/posts/${id}`), 'membership_required');
});

test("a removed member's invitation does not return when the job reopens", async () => {
  const fixture = await backend.createTimebank(['departing', 'helper']);
  const { community, admin, departing, helper } = fixture;
  const job = await createJob(community, {
    author: admin,
    helper,
    invitedUserId: departing.id,
    status: 'assigned',
  });
  await DEPARTURES.removal(fixture);
  await admin.post(`/jobs/${job.id}/release`);
  assert.deepEqual((await departing.get('/home')).tasks, []);
});

test('posts published during a removal do not stay on the board', async () => {
  const fixture = await backend.createTimebank(['departing']);
  const { community, admin, departing } = fixture;
  const publications = range(8).map(() => createJob(community, { author: departing }));
  await Promise.all([Promise.allSettled(publications), DEPARTURES.removal(fixture)]);
  assert.deepEqual(await listValues(admin, `/posts?communityId=${community.id}`, 'id'), []);
});

test("hosts who are each other's guests can all depart at once", async () => {
  const { community, admin, ...hostsByName } = await backend.createTimebank([
    'h1',
    'h2',
    'h3',
    'h4',
    'h5',
  ]);
  const hosts = Object.values(hostsByName);
  for (const host of hosts) {
    const experience = await createExperience(community, {
      host,
      startsAt: backend.getTimeInHours(48),
    });
    const guests = [admin, ...hosts].filter((guest) => guest !== host);
    await Promise.all(guests.map((guest) => guest.post(`/posts/${experience.id}/book`)));
  }
  await Promise.all(hosts.map((host) => host.delete('/me')));
  await assertBalance(admin, 0);
});

test('the audit passes after all of the above', () => assertAuditPasses(backend));
