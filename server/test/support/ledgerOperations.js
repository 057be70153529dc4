import { randomUUID } from 'node:crypto';
import { createExperience, createItem, createJob } from '@manita/dev/scenarios.js';
import { HOUR_MS } from '@manita/rules/time.js';
import { AUTO_CONFIRM_HOURS } from './ledgerModel.js';

function pickItem(items, { choice }) {
  return items[choice % items.length];
}

function pickPost({ model }, step, kind, status) {
  return pickItem(
    model.posts.filter((post) => post.kind === kind && post.status === status),
    step,
  );
}

async function addPost({ model }, step, creation, fields) {
  const { id, kind, status } = await creation;
  model.posts.push({
    id,
    kind,
    status,
    author: step.actor,
    partner: step.partner,
    hours: step.hours,
    ...fields,
  });
}

/**
 * Each operation takes the run state and a random step. It returns nothing when it does not apply, or
 * `{ isAccepted, sendRequest }`: the model's verdict, and the function that tries the same on the server.
 */
export const LEDGER_OPERATIONS = {
  finishJob(runState, step) {
    const { model, users, community } = runState;
    const options = {
      author: users[step.actor],
      helper: users[step.partner],
      hours: step.hours,
      status: 'done_pending',
    };
    const times = { doneTime: model.time, dueTime: model.time + AUTO_CONFIRM_HOURS };
    return {
      isAccepted: !model.isOverdue(step.actor),
      sendRequest: () => addPost(runState, step, createJob(community, options), times),
    };
  },

  confirm(runState, step) {
    const job = pickPost(runState, step, 'job', 'done_pending');
    return (
      job && {
        isAccepted: runState.model.confirm(job),
        sendRequest: () => runState.users[job.author].post(`/jobs/${job.id}/confirm`),
      }
    );
  },

  dispute(runState, step) {
    const job = pickPost(runState, step, 'job', 'done_pending');
    const sendRequest = () =>
      runState.users[job.author].post(`/jobs/${job.id}/dispute`, { reason: 'No' });
    return job && { isAccepted: runState.model.dispute(job), sendRequest };
  },

  resolve(runState, step) {
    const job = pickPost(runState, step, 'job', 'disputed');
    const hours = Math.floor(step.hours);
    const sendRequest = () =>
      runState.admin.post(`/jobs/${job.id}/resolve`, { hours, note: 'Ruling' });
    return job && { isAccepted: runState.model.resolve(job, hours), sendRequest };
  },

  hostExperience(runState, step) {
    const { model, users, community, backend } = runState;
    const hoursToStart = pickItem([12, 30, 200], step);
    const options = {
      host: users[step.actor],
      credits: step.hours,
      startsAt: backend.getTimeInHours(hoursToStart),
    };
    const startTime = model.time + hoursToStart;
    const fields = { startTime, endTime: startTime + 2, paymentsByGuest: new Map() };
    return {
      isAccepted: true,
      sendRequest: () => addPost(runState, step, createExperience(community, options), fields),
    };
  },

  book(runState, step) {
    const experience = pickPost(runState, step, 'experience', 'open');
    const sendRequest = () => runState.users[step.actor].post(`/posts/${experience.id}/book`);
    return experience && { isAccepted: runState.model.book(experience, step.actor), sendRequest };
  },

  unbook(runState, step) {
    const experience = pickPost(runState, step, 'experience', 'open');
    if (!experience?.paymentsByGuest.size) return null;
    const guest = pickItem([...experience.paymentsByGuest.keys()], step);
    const sendRequest = () => runState.users[guest].post(`/posts/${experience.id}/unbook`);
    return { isAccepted: runState.model.unbook(experience, guest), sendRequest };
  },

  cancelExperience(runState, step) {
    const experience = pickPost(runState, step, 'experience', 'open');
    const sendRequest = () =>
      runState.users[experience.author].post(`/posts/${experience.id}/cancel`);
    return experience && { isAccepted: runState.model.cancelExperience(experience), sendRequest };
  },

  reserveItem(runState, step) {
    const { users, community } = runState;
    const options = {
      author: users[step.actor],
      reservedFor: users[step.partner],
      credits: step.hours,
    };
    return {
      isAccepted: true,
      sendRequest: () => addPost(runState, step, createItem(community, options)),
    };
  },

  receive(runState, step) {
    const item = pickPost(runState, step, 'item', 'reserved');
    const sendRequest = () => runState.users[item.partner].post(`/posts/${item.id}/received`);
    return item && { isAccepted: runState.model.receive(item), sendRequest };
  },

  correct({ model, admin }, step) {
    const payment = pickItem(
      model.payments.filter(({ post }) => post.kind !== 'experience'),
      step,
    );
    async function sendRequest() {
      const { transactionId } = await admin.get(`/posts/${payment.post.id}`);
      const correction = { id: randomUUID(), hours: step.hours, reason: 'Correction' };
      await admin.post(`/transactions/${transactionId}/reverse`, correction);
    }
    return payment && { isAccepted: model.reverse(payment, step.hours), sendRequest };
  },

  leaveAndRejoin({ model, users, community }, step) {
    async function sendRequest() {
      await users[step.actor].post(`/communities/${community.id}/leave`);
      await users[step.actor].post(`/communities/${community.id}/join`);
    }
    return { isAccepted: model.leave(step.actor), sendRequest };
  },

  advanceTime({ model, backend }, step) {
    const hours = pickItem([10, 90, 168], step);
    model.time += hours;
    return { isAccepted: true, sendRequest: () => backend.advanceClock(hours * HOUR_MS) };
  },
};
