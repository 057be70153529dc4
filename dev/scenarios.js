import { HOUR_MS } from '@manita/rules/time.js';

/** Builders that reach a state through the API. Sample data and tests share them. */

export async function createCommunity(founder, { members = [], ...fields } = {}) {
  const community = await founder.post('/communities', {
    name: 'Riverside Helpers',
    centerLat: 37.383,
    centerLng: -5.973,
    radiusKm: 10,
    joinMode: 'open',
    ...fields,
  });
  for (const member of members) {
    const { membership } = await member.post(`/communities/${community.id}/join`);
    if (membership.status === 'pending') {
      await founder.post(`/communities/${community.id}/members/${member.id}/approve`);
    }
  }
  return community;
}

const ACTIONS_BY_JOB_STATUS = {
  open: [],
  assigned: ['choose'],
  done_pending: ['choose', 'done'],
  disputed: ['choose', 'done', 'dispute'],
  completed: ['choose', 'done', 'confirm'],
  cancelled: ['choose', 'cancel'],
};

/** Posts a job, has `helper` and `otherApplicants` accept it, and takes it to `status`. */
export async function createJob(community, options) {
  const { author, helper, otherApplicants = [], status = 'open', hours = 2, ...rest } = options;
  const { actualHours = hours, note, dispute = { reason: 'It took less time' }, ...fields } = rest;
  const job = await author.post('/posts', {
    communityId: community.id,
    kind: 'job',
    title: 'Prune the lemon tree',
    estHours: hours,
    ...fields,
  });

  const path = `/jobs/${job.id}`;
  const actions = {
    choose: () => author.post(`${path}/choose`, { helperId: helper.id }),
    done: () => helper.post(`${path}/done`, { actualHours }),
    dispute: () => author.post(`${path}/dispute`, dispute),
    confirm: () => author.post(`${path}/confirm`),
    cancel: () => author.post(`${path}/cancel`),
  };
  await helper?.post(`${path}/accept`, { note });
  for (const applicant of otherApplicants) await applicant.post(`${path}/accept`);

  let latestJob = job;
  for (const actionName of ACTIONS_BY_JOB_STATUS[status]) latestJob = await actions[actionName]();
  return latestJob;
}

/** Moves `hours` from `payer` to `recipient` through a completed job. */
export function payHours(community, { payer, recipient, hours, ...fields }) {
  return createJob(community, {
    author: payer,
    helper: recipient,
    hours,
    status: 'completed',
    ...fields,
  });
}

export function createExperience(community, { host, startsAt, durationHours = 2, ...fields }) {
  return host.post('/posts', {
    communityId: community.id,
    kind: 'experience',
    title: 'Old town walk',
    category: 'tour',
    startsAt,
    endsAt: new Date(startsAt.getTime() + durationHours * HOUR_MS),
    capacity: 10,
    credits: 1,
    ...fields,
  });
}

export async function createItem(community, { author, reservedFor, ...fields }) {
  const item = await author.post('/posts', {
    communityId: community.id,
    kind: 'item',
    title: 'Step ladder',
    itemMode: 'offer',
    credits: 1,
    ...fields,
  });
  return reservedFor ? author.post(`/posts/${item.id}/reserve`, { userId: reservedFor.id }) : item;
}

export async function makeFriends(member, otherMember) {
  await member.post('/friends', { userId: otherMember.id });
  await otherMember.post('/friends', { userId: member.id });
}
