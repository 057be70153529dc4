// Bounds the fan-out. Other members see the change when they next open the screen.
const MAX_RECIPIENT_COUNT = 600;

/** Publishes `data.changed` to the active members, admins first. */
export async function publishCommunityChange({ db, publishEvent }, communityId) {
  const userIds = await db('memberships')
    .where({ communityId, status: 'active' })
    .orderBy('role')
    .limit(MAX_RECIPIENT_COUNT)
    .pluck('user_id');
  publishEvent({ type: 'data.changed', userIds });
}
