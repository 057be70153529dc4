import { communitySchema, getStatusAfterJoin } from '@manita/rules/communities.js';
import { estimateDistanceKm } from '@manita/rules/coordinates.js';
import { parseInput } from '@manita/rules/validation.js';
import { pick, sortBy } from 'es-toolkit';
import { toPage } from './fakeState.js';

export function toCommunityView(state, community, user) {
  const membership = state.findMembership(community.id, user.id);
  const members = state.memberships.filter(
    ({ communityId, status }) => communityId === community.id && status === 'active',
  );
  return {
    ...community,
    memberCount: members.length,
    membership: membership ? pick(membership, ['role', 'status']) : null,
  };
}

function createCommunity(state, { user, body }) {
  const community = state.insert('communities', parseInput(communitySchema, body));
  state.insert('memberships', {
    id: community.id + user.id,
    communityId: community.id,
    userId: user.id,
    role: 'admin',
    status: 'active',
  });
  return toCommunityView(state, community, user);
}

function joinCommunity(state, { user, id }) {
  const community = state.find('communities', id);
  const status = getStatusAfterJoin(community, state.findMembership(id, user.id));
  state.insert('memberships', {
    id: id + user.id,
    communityId: id,
    userId: user.id,
    role: 'member',
    status,
  });
  return toCommunityView(state, community, user);
}

function listNearby(state, { user, query }) {
  const center = { lat: Number(query.lat), lng: Number(query.lng) };
  const communities = state.communities
    .map((community) => ({
      ...toCommunityView(state, community, user),
      distanceKm: estimateDistanceKm(center, {
        lat: community.centerLat,
        lng: community.centerLng,
      }),
    }))
    .filter(({ distanceKm, radiusKm }) => distanceKm <= radiusKm + Number(query.radius));
  return toPage(sortBy(communities, ['distanceKm']));
}

export const COMMUNITY_ROUTES = {
  'get /communities': listNearby,
  'post /communities': createCommunity,
  'get /communities/:id': (state, { user, id }) =>
    toCommunityView(state, state.find('communities', id), user),
  'post /communities/:id/join': joinCommunity,
};
