import { canReadCommunity } from '@manita/rules/communities.js';
import { AppError } from '@manita/rules/errors.js';
import { getOccupancyStatus, requireBookable } from '@manita/rules/experiences.js';
import { getSpendableHours } from '@manita/rules/hours.js';
import { checkJobAction } from '@manita/rules/jobActions.js';
import { AUTO_CONFIRM_DELAY_MS, JOB_ACTION_SCHEMAS } from '@manita/rules/jobs.js';
import { newPostSchema } from '@manita/rules/posts.js';
import { isEditable } from '@manita/rules/postStatuses.js';
import { parseInput } from '@manita/rules/validation.js';
import { toPage } from './fakeState.js';

function toPostView(state, post, user) {
  const { account } = state.find('users', post.authorId);
  const applicationState = post.applications.find(({ helperId }) => helperId === user.id)?.state;
  return {
    ...post,
    author: state.getPerson(post.authorId),
    helper: state.getPerson(post.helperId),
    community: state.find('communities', post.communityId),
    viewer: { ...state.getActor(post.communityId, user.id), applicationState },
    budget:
      post.authorId === user.id
        ? { balance: account.balance, spendable: getSpendableHours(account) }
        : undefined,
  };
}

function createPost(state, { user, body }) {
  const content = parseInput(newPostSchema, body);
  if (!state.getActor(content.communityId, user.id).isMember) {
    throw new AppError('membership_required');
  }
  const defaults = {
    status: 'open',
    skills: [],
    photos: [],
    applications: [],
    applicants: [],
    guestIds: [],
    bookedCount: 0,
    paidHours: null,
  };
  return toPostView(
    state,
    state.insert('posts', { ...defaults, ...content, authorId: user.id }),
    user,
  );
}

function listBoard(state, { user, query: { communityId, kind } }) {
  const access = {
    ...state.find('communities', communityId),
    ...state.getActor(communityId, user.id),
  };
  if (!canReadCommunity(access)) throw new AppError('membership_required');
  const posts = state.posts.filter(
    (post) => post.communityId === communityId && post.kind === kind && isEditable(post),
  );
  return toPage(posts.reverse().map((post) => toPostView(state, post, user)));
}

function bookExperience(state, { user, id }) {
  const post = state.find('posts', id);
  if (!post.guestIds.includes(user.id)) {
    requireBookable(post, state.getActor(post.communityId, user.id), new Date());
    state.recordPayment({
      post,
      fromUserId: user.id,
      toUserId: post.authorId,
      hours: post.credits,
      isHeld: true,
    });
    post.bookedCount = post.guestIds.push(user.id);
    post.status = getOccupancyStatus(post);
  }
  return toPostView(state, post, user);
}

/** Each effect returns the fields that it changes. */
const JOB_EFFECTS = {
  accept: ({ job, actor }) => ({
    applications: [...job.applications, { helperId: actor.id, state: 'applied' }],
  }),
  choose: ({ input: { helperId }, now }) => ({ status: 'assigned', helperId, assignedAt: now }),
  done: ({ input: { actualHours }, now }) => ({
    status: 'done_pending',
    actualHours,
    owedHours: actualHours,
    doneAt: now,
    autoConfirmAt: new Date(now.getTime() + AUTO_CONFIRM_DELAY_MS),
  }),
  confirm({ job, now }, state) {
    const payment = {
      post: job,
      fromUserId: job.authorId,
      toUserId: job.helperId,
      hours: job.owedHours,
    };
    return {
      status: 'completed',
      paidHours: job.owedHours,
      closedAt: now,
      transactionId: state.recordPayment(payment),
    };
  },
  dispute: ({ input, now }) => ({
    status: 'disputed',
    disputeReason: input.reason,
    disputeHours: input.hours,
    dispute: { ...input, createdAt: now },
  }),
};

function createJobRoute(actionName) {
  return function performJobAction(state, { user, id, body = {} }) {
    const input =
      JOB_ACTION_SCHEMAS[actionName] && parseInput(JOB_ACTION_SCHEMAS[actionName], body);
    const job = state.find('posts', id);
    const attempt = {
      job,
      input,
      actor: state.getActor(job.communityId, user.id),
      now: new Date(),
    };
    if (!checkJobAction(actionName, attempt).isRepeat) {
      Object.assign(job, JOB_EFFECTS[actionName](attempt, state));
    }
    return toPostView(state, job, user);
  };
}

export const POST_ROUTES = {
  'get /posts': listBoard,
  'post /posts': createPost,
  'get /posts/:id': (state, { user, id }) => toPostView(state, state.find('posts', id), user),
  'post /posts/:id/book': bookExperience,
  ...Object.fromEntries(
    Object.keys(JOB_EFFECTS).map((name) => [`post /jobs/:id/${name}`, createJobRoute(name)]),
  ),
};
