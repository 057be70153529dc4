import { i18n } from '../services/i18n.js';
import { formatName } from './format.js';

const STYLES = {
  payment: { icon: 'wallet', tone: 'teal' },
  success: { icon: 'checkmark-circle', tone: 'teal' },
  problem: { icon: 'alert-circle', tone: 'red' },
  ending: { icon: 'close-circle', tone: 'neutral' },
  other: { icon: 'notifications', tone: 'navy' },
};

const TYPES_BY_STYLE = {
  payment: ['job_paid', 'job_auto_paid', 'item_received', 'payment_corrected'],
  success: ['job_chosen', 'join_approved', 'member_promoted', 'friend_accepted', 'item_reserved'],
  problem: ['job_disputed', 'job_overdue', 'job_paid_short', 'member_removed', 'post_removed'],
  ending: [
    'job_declined',
    'job_cancelled',
    'job_released',
    'job_withdrawn',
    'join_declined',
    'experience_cancelled',
  ],
};

const JOB_PROGRESS_TYPES = [
  'job_chosen',
  'job_done',
  'job_hours_lowered',
  'job_paid',
  'job_paid_short',
  'job_auto_paid',
  'job_overdue',
  'job_disputed',
  'job_answered',
  'job_ruled',
];

function getDestination({ type, post, community, actor }) {
  if (post) {
    return [JOB_PROGRESS_TYPES.includes(type) ? 'JobProgress' : 'PostDetail', { postId: post.id }];
  }
  if (type === 'join_requested') {
    return ['Members', { communityId: community.id, status: 'pending' }];
  }
  if (community) return ['CommunityDetail', { communityId: community.id }];
  return actor ? ['MemberProfile', { userId: actor.id }] : ['Support'];
}

/** Returns an activity's text, icon and the `[screenName, params]` that it leads to. */
export function describeActivity(activity) {
  const { type, actor, post, community, hours } = activity;
  const styleName = Object.keys(TYPES_BY_STYLE).find((name) => TYPES_BY_STYLE[name].includes(type));
  return {
    ...STYLES[styleName ?? 'other'],
    title: i18n.t(`activity.types.${type}`, { name: actor && formatName(actor), hours }),
    body: post?.title ?? community?.name,
    destination: getDestination(activity),
  };
}
