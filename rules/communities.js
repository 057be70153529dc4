import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './coordinates.js';
import { createTextSchema } from './text.js';
import { idSchema } from './validation.js';

export const COMMUNITY_NAME_LIMITS = { min: 3, max: 60 };
export const COMMUNITY_DESCRIPTION_LIMITS = { max: 1000, isMultiline: true };
export const INTRODUCTION_LIMITS = { max: 300, isMultiline: true };
export const RADIUS_KM_LIMITS = { min: 1, max: 200 };
export const SEARCH_RADII_KM = [5, 25, 100];
export const DEFAULT_SEARCH_RADIUS_KM = 25;
export const JOIN_MODES = ['open', 'approval'];
export const MEMBERSHIP_STATUSES = ['active', 'pending', 'removed'];

const communityFields = {
  name: createTextSchema(COMMUNITY_NAME_LIMITS),
  description: createTextSchema(COMMUNITY_DESCRIPTION_LIMITS),
  centerLat: latitudeSchema,
  centerLng: longitudeSchema,
  radiusKm: z.int().min(RADIUS_KM_LIMITS.min).max(RADIUS_KM_LIMITS.max),
  joinMode: z.enum(JOIN_MODES),
};

export const communitySchema = z.object({
  ...communityFields,
  id: idSchema.optional(),
  description: communityFields.description.default(''),
});

export const communityUpdateSchema = z.object(communityFields).partial();

export const joinRequestSchema = z.object({
  introduction: createTextSchema(INTRODUCTION_LIMITS).default(''),
});

/** Returns the membership status that joining leads to. `membership` is the current one, if any. */
export function getStatusAfterJoin(community, membership) {
  if (membership?.status === 'active') return 'active';
  // A removed member needs approval even in an open community.
  return community.joinMode === 'open' && !membership ? 'active' : 'pending';
}

/** Whether the viewer may read a community's members and board. */
export function canReadCommunity({ joinMode, isMember }) {
  return joinMode === 'open' || isMember;
}
