import { countBy, range } from 'es-toolkit';

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(range(requestCount).map(sendRequest));
}

/** Counts replies by error code, with successes under `ok`. */
export function countOutcomes(replies) {
  return { ...countBy(replies, (reply) => reply.body.code ?? 'ok') };
}

/** Returns one property of each item on a list's first page. */
export async function listValues(member, path, propertyName) {
  const { items } = await member.get(path);
  return items.map((item) => item[propertyName]);
}

/** Follows `nextCursor` to the end. `path` must already have a query string. */
export async function fetchAllPages(member, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await member.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
