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
 * Each operation takes the world and a random step. It returns nothing when it does not apply, or
 * `{ isAccepted, send }`: the model's verdict, and the function that tries the same on the server.
 */
export const LEDGER_OPERATIONS = {
  finishJob(world, step) {
    const { model, users, community } = world;
    const options = {
      author: users[step.actor],
      helper: users[step.partner],
      hours: step.hours,
      status: 'done_pending',
    };
    const times = { doneTime: model.time, dueTime: model.time + AUTO_CONFIRM_HOURS };
    return {
      isAccepted: !model.isOverdue(step.actor),
      send: () => addPost(world, step, createJob(community, options), times),
    };
  },

  confirm(world, step) {
    const job = pickPost(world, step, 'job', 'done_pending');
    return (
      job && {
        isAccepted: world.model.confirm(job),
        send: () => world.users[job.author].post(`/jobs/${job.id}/confirm`),
      }
    );
  },

  dispute(world, step) {
    const job = pickPost(world, step, 'job', 'done_pending');
    const send = () => world.users[job.author].post(`/jobs/${job.id}/dispute`, { reason: 'No' });
    return job && { isAccepted: world.model.dispute(job), send };
  },

  resolve(world, step) {
    const job = pickPost(world, step, 'job', 'disputed');
    const hours = Math.floor(step.hours);
    const send = () => world.admin.post(`/jobs/${job.id}/resolve`, { hours, note: 'Ruling' });
    return job && { isAccepted: world.model.resolve(job, hours), send };
  },

  hostExperience(world, step) {
    const { model, users, community, backend } = world;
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
      send: () => addPost(world, step, createExperience(community, options), fields),
    };
  },

  book(world, step) {
    const experience = pickPost(world, step, 'experience', 'open');
    const send = () => world.users[step.actor].post(`/posts/${experience.id}/book`);
    return experience && { isAccepted: world.model.book(experience, step.actor), send };
  },

  unbook(world, step) {
    const experience = pickPost(world, step, 'experience', 'open');
    if (!experience?.paymentsByGuest.size) return null;
    const guest = pickItem([...experience.paymentsByGuest.keys()], step);
    const send = () => world.users[guest].post(`/posts/${experience.id}/unbook`);
    return { isAccepted: world.model.unbook(experience, guest), send };
  },

  cancelExperience(world, step) {
    const experience = pickPost(world, step, 'experience', 'open');
    const send = () => world.users[experience.author].post(`/posts/${experience.id}/cancel`);
    return experience && { isAccepted: world.model.cancelExperience(experience), send };
  },

  reserveItem(world, step) {
    const { users, community } = world;
    const options = {
      author: users[step.actor],
      reservedFor: users[step.partner],
      credits: step.hours,
    };
    return { isAccepted: true, send: () => addPost(world, step, createItem(community, options)) };
  },

  receive(world, step) {
    const item = pickPost(world, step, 'item', 'reserved');
    const send = () => world.users[item.partner].post(`/posts/${item.id}/received`);
    return item && { isAccepted: world.model.receive(item), send };
  },

  correct({ model, admin }, step) {
    const payment = pickItem(
      model.payments.filter(({ post }) => post.kind !== 'experience'),
      step,
    );
    async function send() {
      const { transactionId } = await admin.get(`/posts/${payment.post.id}`);
      const correction = { id: randomUUID(), hours: step.hours, reason: 'Correction' };
      await admin.post(`/transactions/${transactionId}/reverse`, correction);
    }
    return payment && { isAccepted: model.reverse(payment, step.hours), send };
  },

  leaveAndRejoin({ model, users, community }, step) {
    async function send() {
      await users[step.actor].post(`/communities/${community.id}/leave`);
      await users[step.actor].post(`/communities/${community.id}/join`);
    }
    return { isAccepted: model.leave(step.actor), send };
  },

  advanceTime({ model, backend }, step) {
    const hours = pickItem([10, 90, 168], step);
    model.time += hours;
    return { isAccepted: true, send: () => backend.advanceClock(hours * HOUR_MS) };
  },
};
