import {
  communitySchema,
  communityUpdateSchema,
  DEFAULT_SEARCH_RADIUS_KM,
  joinRequestSchema,
  MEMBERSHIP_STATUSES,
  RADIUS_KM_LIMITS,
} from '@manita/rules/communities.js';
import { LANGUAGES } from '@manita/rules/profile.js';
import { searchQuerySchema } from '@manita/rules/text.js';
import { idSchema, timestampSchema } from '@manita/rules/validation.js';
import { z } from 'zod';
import { createPageSchema } from '../db/pagination.js';
import {
  createNumberParameter,
  latitudeParameter,
  longitudeParameter,
} from '../http/queryParameters.js';
import { getCommunity } from './getCommunity.js';
import { renderInvitationPage } from './invitationPage.js';
import { closeCommunity, createCommunity, recordInvitation, updateCommunity } from './lifecycle.js';
import { listMembers } from './listMembers.js';
import { MEMBER_ACTIONS, performMemberAction } from './memberActions.js';
import { joinCommunity, leaveCommunity } from './memberships.js';
import { listNearbyCommunities } from './nearbyCommunities.js';
import { getStatistics } from './statistics.js';

const COMMUNITY_PATH = '/communities/:communityId';

const radiusParameter = createNumberParameter(z.number().positive().max(RADIUS_KM_LIMITS.max));

const nearbyQuerySchema = createPageSchema(z.number(), idSchema).extend({
  lat: latitudeParameter,
  lng: longitudeParameter,
  radius: radiusParameter.default(DEFAULT_SEARCH_RADIUS_KM),
});

const roleSchema = z.enum(['admin', 'member']);

const memberQuerySchema = createPageSchema(roleSchema, timestampSchema, idSchema).extend({
  q: searchQuerySchema,
  status: z.enum(MEMBERSHIP_STATUSES).default('active'),
  withoutExchanges: z.stringbool().default(false),
});

export const communityRoutes = [
  {
    method: 'get',
    path: '/communities',
    query: nearbyQuerySchema,
    operation: listNearbyCommunities,
  },
  { method: 'post', path: '/communities', body: communitySchema, operation: createCommunity },
  { method: 'get', path: COMMUNITY_PATH, operation: getCommunity },
  {
    method: 'patch',
    path: COMMUNITY_PATH,
    body: communityUpdateSchema,
    operation: updateCommunity,
  },
  {
    method: 'post',
    path: `${COMMUNITY_PATH}/join`,
    body: joinRequestSchema,
    operation: joinCommunity,
  },
  { method: 'post', path: `${COMMUNITY_PATH}/leave`, operation: leaveCommunity },
  { method: 'post', path: `${COMMUNITY_PATH}/close`, operation: closeCommunity },
  { method: 'post', path: `${COMMUNITY_PATH}/invitations`, operation: recordInvitation },
  { method: 'get', path: `${COMMUNITY_PATH}/statistics`, operation: getStatistics },
  {
    method: 'get',
    path: `${COMMUNITY_PATH}/members`,
    query: memberQuerySchema,
    operation: listMembers,
  },
  ...Object.keys(MEMBER_ACTIONS).map((actionName) => ({
    method: 'post',
    path: `${COMMUNITY_PATH}/members/:userId/${actionName}`,
    operation: (context, input) => performMemberAction(context, actionName, input),
  })),
  {
    method: 'get',
    path: '/invite/:communityId',
    isPublic: true,
    readRequest: (request) => ({ language: request.acceptsLanguages(LANGUAGES) || 'en' }),
    operation: renderInvitationPage,
    send: (response, html) => response.send(html),
  },
];
