import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJob } from '@manita/dev/scenarios.js';
import { JOB_ACTIONS } from '@manita/rules/jobActions.js';
import { getDatabaseDigest } from './support/databaseDigest.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

const ROLES = ['author', 'helper', 'applicant', 'member', 'admin', 'outsider'];
const STATUSES = ['open', 'assigned', 'done_pending', 'disputed', 'completed', 'cancelled'];

/** The fixture's estimate is 2 h, its claim 2 h, and its author's counter-offer 0 h. */
function buildBodies({ helper }) {
  return {
    accept: {},
    withdraw: {},
    choose: { helperId: helper.id },
    release: {},
    cancel: {},
    done: { actualHours: 1.5 },
    confirm: {},
    dispute: { reason: 'Another reason' },
    answer: { answer: 'It did take that long' },
    resolve: { hours: 1, note: 'Half each' },
  };
}

/** The only attempts that change a job, with the status that results. */
const TRANSITIONS = {
  'open accept member': 'open',
  'open accept admin': 'open',
  'open withdraw helper': 'open',
  'open withdraw applicant': 'open',
  'open choose author': 'assigned',
  'open cancel author': 'cancelled',
  'assigned withdraw helper': 'open',
  'assigned withdraw applicant': 'assigned',
  'assigned release author': 'open',
  'assigned cancel author': 'cancelled',
  'assigned done helper': 'done_pending',
  'done_pending done helper': 'done_pending',
  'done_pending confirm author': 'completed',
  'done_pending dispute author': 'disputed',
  'disputed answer helper': 'disputed',
  'disputed resolve admin': 'completed',
};

/** Attempts that repeat an action of the fixture: they succeed and change nothing. */
const REPEATS = [
  ...STATUSES.flatMap((status) => [`${status} accept helper`, `${status} accept applicant`]),
  ...['assigned', 'done_pending', 'disputed', 'completed'].map(
    (status) => `${status} choose author`,
  ),
  'completed confirm author',
  'cancelled cancel author',
];

/** Who gets 409 in the wrong status. Anyone else gets 403. */
const AUTHORIZED_ROLES = {
  accept: ['helper', 'applicant', 'member', 'admin'],
  withdraw: ['helper', 'applicant'],
  choose: ['author'],
  release: ['author'],
  cancel: ['author'],
  done: ['helper'],
  confirm: ['author'],
  dispute: ['author'],
  answer: ['helper'],
  resolve: ['author', 'helper', 'admin'],
};

function getExpectedStatus(status, action, role) {
  if (REPEATS.includes(`${status} ${action} ${role}`)) return 200;
  // A party may only give way, and 1 h is neither party's figure.
  if (status === 'disputed' && action === 'resolve') return 403;
  // Nobody has been chosen for an open job.
  const actualRole = status === 'open' && role === 'helper' ? 'applicant' : role;
  return AUTHORIZED_ROLES[action].includes(actualRole) ? 409 : 403;
}

test('the matrix covers every action', () => {
  assert.deepEqual(Object.keys(AUTHORIZED_ROLES), Object.keys(JOB_ACTIONS));
});

for (const status of STATUSES) {
  test(`every action by every role on a job that is ${status}`, async (testContext) => {
    const { community, ...users } = await backend.createTimebank(ROLES.slice(0, 4));
    users.outsider = await backend.createMember();
    const { author, helper, applicant } = users;
    const createFixture = () =>
      createJob(community, { author, helper, otherApplicants: [applicant], status });
    const unchangingJob = await createFixture();

    for (const [action, body] of Object.entries(buildBodies(users))) {
      await testContext.test(action, async () => {
        for (const role of ROLES) {
          const nextStatus = TRANSITIONS[`${status} ${action} ${role}`];
          const job = nextStatus ? await createFixture() : unchangingJob;
          const digestBefore = await getDatabaseDigest(backend);
          const reply = await users[role].request('post', `/jobs/${job.id}/${action}`, body);

          if (nextStatus) {
            assert.equal(reply.body.status, nextStatus, role);
            assert.notDeepEqual(await getDatabaseDigest(backend), digestBefore, role);
          } else {
            assert.equal(reply.status, getExpectedStatus(status, action, role), role);
            assert.deepEqual(await getDatabaseDigest(backend), digestBefore, role);
          }
        }
      });
    }
  });
}
