import { Linking } from 'react-native';
import { usePreferenceStore } from '../stores/preferenceStore.js';
import { platform } from './platform.js';

const COMMUNITY_LINK = /\/communities\/([\da-f-]{36})/i;

export function buildInvitationLink(communityId) {
  return `${platform.apiUrl}/invite/${communityId}`;
}

function rememberInvitation(url) {
  const invitedCommunityId = COMMUNITY_LINK.exec(url)?.[1];
  if (invitedCommunityId) usePreferenceStore.setState({ invitedCommunityId });
}

/** Stores the destination of a link that starts or reaches the app. Returns the function that stops. */
export function watchInvitationLinks() {
  Linking.getInitialURL().then(rememberInvitation);
  const subscription = Linking.addEventListener('url', ({ url }) => rememberInvitation(url));
  return () => subscription.remove();
}
