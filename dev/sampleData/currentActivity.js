import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@manita/rules/time.js';
import { createPhotoForm } from '../apiClient.js';
import { resolveProjectPath } from '../projectPath.js';
import { createExperience, createItem, createJob, makeFriends } from '../scenarios.js';
import { openSocket } from '../socketClient.js';

export const SAMPLE_PHOTO_PATH = resolveProjectPath('dev/sampleData/geraniums.jpg');

async function addJobs({ story, cast, community }) {
  const { founder, handy, coAdmin, techie, musician } = cast;
  const [ownJob, matchingJob, otherJob] = story.openJobs;
  const addJobAt = (status, options) =>
    createJob(community, { status, title: story.jobTitles[status], ...options });

  await createJob(community, {
    ...ownJob,
    author: founder,
    helper: handy,
    note: story.applicantNote,
    otherApplicants: [musician],
  });
  await createJob(community, { ...matchingJob, author: techie, hours: 1 });
  await createJob(community, { ...otherJob, author: musician, hours: 0.5 });
  await addJobAt('assigned', { author: coAdmin, helper: founder, hours: 1 });
  await addJobAt('done_pending', { author: founder, helper: handy, hours: 1, actualHours: 1.5 });

  const dispute = { reason: story.disputeReason, hours: 1 };
  const disputedJob = await addJobAt('disputed', { author: handy, helper: techie, dispute });
  await techie.post(`/jobs/${disputedJob.id}/answer`, { answer: story.disputeAnswer });
}

/** Takes the musician to −4, with one job that they cannot afford and one that is overdue. */
async function addDebts({ story, cast, community }) {
  const addJob = (titleKey, options) =>
    createJob(community, { author: cast.musician, title: story.jobTitles[titleKey], ...options });
  await addJob('large', { helper: cast.handy, status: 'completed', hours: 4 });
  await addJob('unaffordable', { helper: cast.coAdmin, status: 'done_pending' });

  const dispute = { reason: story.overdueDispute.reason, hours: 1 };
  const { id } = await addJob('overdue', { helper: cast.techie, status: 'disputed', dispute });
  await cast.coAdmin.post(`/jobs/${id}/resolve`, { hours: 1.5, note: story.overdueDispute.ruling });
}

async function addExperience({ story, cast, community }) {
  const startsAt = new Date(Date.now() + 9 * DAY_MS);
  startsAt.setHours(11, 0, 0, 0);
  const experience = await createExperience(community, {
    ...story.experience,
    host: cast.founder,
    startsAt,
  });
  await cast.coAdmin.post(`/posts/${experience.id}/book`);
}

async function addItem({ story, cast, community }) {
  const image = await readFile(SAMPLE_PHOTO_PATH);
  const { url } = await cast.coAdmin.post('/photos', createPhotoForm(image));
  await createItem(community, { ...story.item, author: cast.coAdmin, credits: 0.5, photos: [url] });
}

async function addChat(backend, { story, cast: { founder, handy } }) {
  await makeFriends(founder, handy);
  const { id: conversationId } = await handy.post('/conversations', { userId: founder.id });
  const sockets = [await openSocket(backend, handy), await openSocket(backend, founder)];
  for (const [index, body] of story.chat.entries()) {
    sockets[index % 2].sendFrame({ type: 'message.read', conversationId });
    sockets[index % 2].sendFrame({ type: 'message.send', id: randomUUID(), conversationId, body });
    await sockets[0].takeFrame('message.new');
  }
  sockets.forEach((socket) => socket.close());
}

/** Adds a job at each step, and one of everything else. */
export async function addCurrentActivity(backend, timebank) {
  const { story, cast, community, lastPaidJob } = timebank;
  await addJobs(timebank);
  await addDebts(timebank);
  await addExperience(timebank);
  await addItem(timebank);
  await addChat(backend, timebank);

  const correction = { id: randomUUID(), hours: 0.5, reason: story.correctionReason };
  await cast.founder.post(`/transactions/${lastPaidJob.transactionId}/reverse`, correction);
  await cast.newcomer.post(`/communities/${community.id}/join`, {
    introduction: story.introduction,
  });
  await cast.musician.post('/friends', { userId: cast.founder.id });
  await cast.founder.post('/support', story.ticket);
}
