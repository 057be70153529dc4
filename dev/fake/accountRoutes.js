import { createFieldError } from '@manita/rules/errors.js';
import { getSpendableHours } from '@manita/rules/hours.js';
import { profileUpdateSchema } from '@manita/rules/profile.js';
import { ticketSchema } from '@manita/rules/support.js';
import { parseInput, userReferenceSchema } from '@manita/rules/validation.js';
import { sumBy } from 'es-toolkit';
import { listUnreadMessages } from './chatRoutes.js';
import { toCommunityView } from './communityRoutes.js';
import { toPage } from './fakeState.js';

const NEW_PROFILE = {
  displayName: '',
  bio: '',
  skills: [],
  photoUrl: null,
  homeLat: null,
  homeLng: null,
  language: 'en',
  isProfileComplete: false,
};

/** Any ID token is its own subject, and a session token is its user's id. */
function signIn(state, { body: { idToken } }) {
  const user =
    state.users.find(({ authSubject }) => authSubject === idToken) ??
    state.insert('users', {
      ...NEW_PROFILE,
      authSubject: idToken,
      account: { balance: 0, held: 0, entries: [] },
    });
  return { token: user.id, user };
}

function summarizeAccount({ balance, held, entries }) {
  const earned = sumBy(entries, ({ hours }) => Math.max(hours, 0));
  const totals = { earned, spent: earned - balance, promised: 0, awaited: 0 };
  return {
    ...totals,
    balance,
    held,
    spendable: getSpendableHours({ balance, held }),
    entryCount: entries.length,
    history: [],
  };
}

function getHome(state, { user }) {
  const communities = state.communities
    .map((community) => toCommunityView(state, community, user))
    .filter(({ membership }) => membership);
  return {
    ...summarizeAccount(user.account),
    communities,
    tasks: [],
    unreadMessageCount: listUnreadMessages(state, user.id).length,
  };
}

function requestFriendship(state, { user, body }) {
  const { id: userId } = state.find('users', parseInput(userReferenceSchema, body).userId);
  if (userId === user.id) throw createFieldError('userId', 'invalid');

  const request = {
    id: [user.id, userId].sort().join(),
    requesterId: user.id,
    addresseeId: userId,
    status: 'pending',
  };
  const friendship = state.insert('friendships', request);
  if (friendship.addresseeId === user.id) friendship.status = 'accepted';
  return friendship;
}

export const ACCOUNT_ROUTES = {
  'get /health': () => ({ status: 'ok' }),
  'post /auth/google': signIn,
  'get /me': (_state, { user }) => user,
  'patch /me': (_state, { user, body }) =>
    Object.assign(user, parseInput(profileUpdateSchema, body), { isProfileComplete: true }),
  'get /home': getHome,
  'get /wallet': (_state, { user: { account } }) => ({
    balance: account.balance,
    held: account.held,
    ...toPage(account.entries),
  }),
  'get /wallet/summary': (_state, { user }) => summarizeAccount(user.account),
  'post /friends': requestFriendship,
  'post /support': (state, { user, body }) =>
    state.insert('tickets', { ...parseInput(ticketSchema, body), userId: user.id, status: 'open' }),
  'get /support': (state, { user }) =>
    toPage(state.tickets.filter(({ userId }) => userId === user.id)),
};
