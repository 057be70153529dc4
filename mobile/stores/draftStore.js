import { createPersistedStore } from './createPersistedStore.js';

export const useDraftStore = createPersistedStore('drafts', { drafts: {} });

export function getDraft(draftKey) {
  return useDraftStore.getState().drafts[draftKey];
}

export function updateDraft(draftKey, changes) {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [draftKey]: { ...drafts[draftKey], ...changes } },
  }));
}

export function deleteDraft(draftKey) {
  useDraftStore.setState(({ drafts: { [draftKey]: _deleted, ...drafts } }) => ({ drafts }));
}
