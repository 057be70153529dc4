import { DAY_MS } from '@manita/rules/time.js';
import { mapValues, range } from 'es-toolkit';
import { signInMember } from '../apiClient.js';
import { createCommunity, payHours } from '../scenarios.js';
import { addCurrentActivity } from './currentActivity.js';
import { PEOPLE } from './people.js';
import { TIMEBANKS } from './timebanks.js';

const HISTORY_JOB_COUNT = 12;
const HISTORY_INTERVAL_MS = 7 * DAY_MS;
const HISTORY_HOURS = [2, 1.5, 1, 3, 0.75, 2.5];

async function startTimebank(content, people) {
  const usersByRole = mapValues(content.usersByRole, (personKey) => people[personKey]);
  const { founder, firstMember, coAdmin, secondMember, debtor } = usersByRole;
  const community = await createCommunity(founder, {
    ...content.community,
    members: [firstMember, coAdmin, secondMember, debtor],
  });
  await founder.post(`/communities/${community.id}/members/${coAdmin.id}/promote`);
  for (const fields of content.nearbyCommunities) await createCommunity(secondMember, fields);
  return { content, usersByRole, community };
}

/** The founder alternately pays and is paid, so that their balance moves both ways. */
function addPastJob({ content, usersByRole, community }, index) {
  const partner = [usersByRole.firstMember, usersByRole.secondMember, usersByRole.coAdmin][
    index % 3
  ];
  const [payer, recipient] =
    index % 2 === 0 ? [usersByRole.founder, partner] : [partner, usersByRole.founder];
  const title = content.pastJobs[index % content.pastJobs.length];
  return payHours(community, {
    payer,
    recipient,
    title,
    hours: HISTORY_HOURS[index % HISTORY_HOURS.length],
  });
}

/** Fills an empty backend through the API. Returns each timebank's records, by language. */
export async function loadSampleData(backend) {
  await backend.advanceClock(-HISTORY_JOB_COUNT * HISTORY_INTERVAL_MS);

  const people = {};
  for (const [key, profile] of Object.entries(PEOPLE)) {
    people[key] = await signInMember(backend, profile.displayName, profile);
  }
  const timebanks = {};
  for (const [language, content] of Object.entries(TIMEBANKS)) {
    timebanks[language] = await startTimebank(content, people);
  }

  for (const index of range(HISTORY_JOB_COUNT)) {
    for (const timebank of Object.values(timebanks)) {
      timebank.lastPaidJob = await addPastJob(timebank, index);
    }
    await backend.advanceClock(HISTORY_INTERVAL_MS);
  }
  for (const person of Object.values(people)) {
    await person.post('/activity/seen', { lastId: Number.MAX_SAFE_INTEGER });
  }
  for (const timebank of Object.values(timebanks)) await addCurrentActivity(backend, timebank);
  return timebanks;
}
