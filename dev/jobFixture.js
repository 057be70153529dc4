import { createJob, payHours } from '@manita/dev/scenarios.js';

/** Creates a timebank with an `author`, a `helper`, an `other` member and one `job`. */
export async function createJobFixture(
  backend,
  { hasOtherApplicant, authorDebt, ...jobOptions } = {},
) {
  const timebank = await backend.createTimebank(['author', 'helper', 'other']);
  const { community, admin, author, helper, other } = timebank;
  if (authorDebt) await payHours(community, { payer: author, recipient: admin, hours: authorDebt });

  const otherApplicants = hasOtherApplicant ? [other] : [];
  const job = await createJob(community, { author, helper, otherApplicants, ...jobOptions });
  const sendAction = (user, actionName, body) =>
    user.request('post', `/jobs/${job.id}/${actionName}`, body);
  return { ...timebank, job, sendAction };
}
