import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '@manita/dev/apiClient.js';
import { createCommunity } from '@manita/dev/scenarios.js';
import { routes } from '../http/routes.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();

const SIGNED_IN = ['outsider', 'pending', 'removed', 'member', 'admin', 'foreignAdmin'];
const MEMBERS = ['member', 'admin'];
const ADMIN = ['admin'];

const users = { visitor: createApiClient(backend) };
for (const name of [...SIGNED_IN, 'coAdmin']) users[name] = await backend.createMember(name);
await createCommunity(users.foreignAdmin);

async function createPopulatedCommunity(joinMode) {
  const { admin, coAdmin, member, removed, pending } = users;
  const { id } = await createCommunity(admin, {
    joinMode,
    members: [coAdmin, member, removed, pending],
  });
  await admin.post(`/communities/${id}/members/${coAdmin.id}/promote`);
  await admin.post(`/communities/${id}/members/${removed.id}/remove`);
  // Only a removed member can be pending in an open community.
  await admin.post(`/communities/${id}/members/${pending.id}/remove`);
  await pending.post(`/communities/${id}/join`);
  return id;
}

/** Method, path, who succeeds in an approval community, and who in an open one if that differs. */
const ACCESS_TABLE = [
  ['get', '/communities?lat=37&lng=-6', SIGNED_IN],
  ['get', '/communities/:id', SIGNED_IN],
  ['post', '/communities/:id/join', SIGNED_IN],
  ['post', '/communities/:id/leave', SIGNED_IN],
  ['get', '/communities/:id/members', MEMBERS, SIGNED_IN],
  ['get', '/posts?communityId=:id', MEMBERS, SIGNED_IN],
  ['post', '/communities/:id/invitations', MEMBERS],
  ['patch', '/communities/:id', ADMIN],
  ['post', '/communities/:id/close', ADMIN],
  ['get', '/communities/:id/members?status=pending', ADMIN],
  ['get', '/communities/:id/members?status=removed', ADMIN],
  ['get', '/communities/:id/members?withoutExchanges=true', ADMIN],
  ['post', '/communities/:id/members/:pending/approve', ADMIN],
  ['post', '/communities/:id/members/:pending/decline', ADMIN],
  ['post', '/communities/:id/members/:member/remove', ADMIN],
  ['post', '/communities/:id/members/:removed/readmit', ADMIN],
  ['post', '/communities/:id/members/:member/promote', ADMIN],
  ['post', '/communities/:id/members/:coAdmin/demote', ADMIN],
  ['get', '/communities/:id/statistics', ADMIN],
  ['get', '/communities/:id/disputes', ADMIN],
  ['get', '/communities/:id/unanswered-jobs', ADMIN],
  ['get', '/communities/:id/payments', ADMIN],
  ['get', '/communities/:id/payments.csv', ADMIN],
];

function getExpectedStatus({ role, allowedRoles, pathTemplate }) {
  if (role === 'visitor') return 401;
  if (!allowedRoles.includes(role)) return 403;
  // The admin is authorized, but the community has other members.
  if (pathTemplate.endsWith('/close')) return 409;
  return pathTemplate.endsWith('/invitations') ? 204 : 200;
}

for (const [method, pathTemplate, approvalRoles, openRoles = approvalRoles] of ACCESS_TABLE) {
  for (const [joinMode, allowedRoles] of Object.entries({
    approval: approvalRoles,
    open: openRoles,
  })) {
    test(`${method} ${pathTemplate} (${joinMode}) is for ${allowedRoles.join(', ')}`, async () => {
      const communityId = await createPopulatedCommunity(joinMode);
      const path = pathTemplate.replace(
        /:(\w+)/g,
        (_match, name) => users[name]?.id ?? communityId,
      );
      for (const role of ['visitor', ...SIGNED_IN]) {
        const { status } = await users[role].request(method, path);
        assert.equal(status, getExpectedStatus({ role, allowedRoles, pathTemplate }), role);
      }
    });
  }
}

test('the table covers every route of a community', () => {
  const normalizeRoute = (method, path) => `${method} ${path.split('?')[0].replace(/:\w+/g, ':')}`;
  const coveredRoutes = ACCESS_TABLE.map(([method, path]) => normalizeRoute(method, path));
  const missingRoutes = routes
    .filter(({ path }) => path.startsWith('/communities/'))
    .filter(({ method, path }) => !coveredRoutes.includes(normalizeRoute(method, path)));
  assert.deepEqual(missingRoutes, []);
});
