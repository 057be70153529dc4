import { createPersistedStore } from './createPersistedStore.js';

/**
 * `userId` is the account that owns the cache, drafts and outbox. It outlives an expired session, so
 * that the same person gets their unsent text back. `token` is saved in the token store only.
 * `user` stays in memory after sign-out, for the screens that are still closing.
 */
export const useSessionStore = createPersistedStore(
  'session',
  { token: null, user: null, userId: null },
  { partialize: ({ token, user, userId }) => ({ user: token && user, userId }) },
);

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useCurrentUserId() {
  return useSessionStore((state) => state.userId);
}

export function setCurrentUser(user) {
  useSessionStore.setState({ user });
}
