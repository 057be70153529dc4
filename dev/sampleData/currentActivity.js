import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@manita/rules/time.js';
import { createPhotoForm } from '../apiClient.js';
import { resolveProjectPath } from '../projectPath.js';
import { createExperience, createItem, createJob, makeFriends } from '../scenarios.js';
import { openSocket } from '../socketClient.js';

export const SAMPLE_PHOTO_PATH = resolveProjectPath('dev/sampleData/geraniums.jpg');

async function addJobs({ content, usersByRole, community }) {
  const { founder, firstMember, coAdmin, secondMember, debtor } = usersByRole;
  const [ownJob, matchingJob, otherJob] = content.openJobs;
  const addJobAt = (status, options) =>
    createJob(community, { status, title: content.jobTitles[status], ...options });

  await createJob(community, {
    ...ownJob,
    author: founder,
    helper: firstMember,
    note: content.applicantNote,
    otherApplicants: [debtor],
  });
  await createJob(community, { ...matchingJob, author: secondMember, hours: 1 });
  await createJob(community, { ...otherJob, author: debtor, hours: 0.5 });
  await addJobAt('assigned', { author: coAdmin, helper: founder, hours: 1 });
  await addJobAt('done_pending', {
    author: founder,
    helper: firstMember,
    hours: 1,
    actualHours: 1.5,
  });

  const dispute = { reason: content.disputeReason, hours: 1 };
  const disputedJob = await addJobAt('disputed', {
    author: firstMember,
    helper: secondMember,
    dispute,
  });
  await secondMember.post(`/jobs/${disputedJob.id}/answer`, { answer: content.disputeAnswer });
}

/** Takes the debtor to −4, with one job that they cannot afford and one that is overdue. */
async function addDebts({ content, usersByRole, community }) {
  const addJob = (titleKey, options) =>
    createJob(community, {
      author: usersByRole.debtor,
      title: content.jobTitles[titleKey],
      ...options,
    });
  await addJob('large', { helper: usersByRole.firstMember, status: 'completed', hours: 4 });
  await addJob('unaffordable', { helper: usersByRole.coAdmin, status: 'done_pending' });

  const dispute = { reason: content.overdueDispute.reason, hours: 1 };
  const { id } = await addJob('overdue', {
    helper: usersByRole.secondMember,
    status: 'disputed',
    dispute,
  });
  await usersByRole.coAdmin.post(`/jobs/${id}/resolve`, {
    hours: 1.5,
    note: content.overdueDispute.ruling,
  });
}

async function addExperience({ content, usersByRole, community }) {
  const startsAt = new Date(Date.now() + 9 * DAY_MS);
  startsAt.setHours(11, 0, 0, 0);
  const experience = await createExperience(community, {
    ...content.experience,
    host: usersByRole.founder,
    startsAt,
  });
  await usersByRole.coAdmin.post(`/posts/${experience.id}/book`);
}

async function addItem({ content, usersByRole, community }) {
  const image = await readFile(SAMPLE_PHOTO_PATH);
  const { url } = await usersByRole.coAdmin.post('/photos', createPhotoForm(image));
  await createItem(community, {
    ...content.item,
    author: usersByRole.coAdmin,
    credits: 0.5,
    photos: [url],
  });
}

async function addChat(backend, { content, usersByRole: { founder, firstMember } }) {
  await makeFriends(founder, firstMember);
  const { id: conversationId } = await firstMember.post('/conversations', { userId: founder.id });
  const sockets = [await openSocket(backend, firstMember), await openSocket(backend, founder)];
  for (const [index, body] of content.chat.entries()) {
    sockets[index % 2].sendFrame({ type: 'message.read', conversationId });
    sockets[index % 2].sendFrame({ type: 'message.send', id: randomUUID(), conversationId, body });
    await sockets[0].takeFrame('message.new');
  }
  sockets.forEach((socket) => socket.close());
}

/** Adds a job at each step, and one of everything else. */
export async function addCurrentActivity(backend, timebank) {
  const { content, usersByRole, community, lastPaidJob } = timebank;
  await addJobs(timebank);
  await addDebts(timebank);
  await addExperience(timebank);
  await addItem(timebank);
  await addChat(backend, timebank);

  const correction = { id: randomUUID(), hours: 0.5, reason: content.correctionReason };
  await usersByRole.founder.post(`/transactions/${lastPaidJob.transactionId}/reverse`, correction);
  await usersByRole.newcomer.post(`/communities/${community.id}/join`, {
    introduction: content.introduction,
  });
  await usersByRole.debtor.post('/friends', { userId: usersByRole.founder.id });
  await usersByRole.founder.post('/support', content.ticket);
}
