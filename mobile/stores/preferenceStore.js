import { createPersistedStore } from './createPersistedStore.js';

export const usePreferenceStore = createPersistedStore('preferences', {
  // Null follows the device's language.
  language: null,
  areNotificationsEnabled: true,
  selectedCommunityId: null,
  // Kept until the person has signed in and set up a profile.
  invitedCommunityId: null,
});

export function selectCommunity(selectedCommunityId) {
  usePreferenceStore.setState({ selectedCommunityId });
}
