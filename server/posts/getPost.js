import { AppError } from '@manita/rules/errors.js';
import { prepareStatement } from '../db/prepareStatement.js';
import { loadJobDetails } from '../jobs/jobDetails.js';
import { buildPostViewSql, toPostView } from './postView.js';

const selectPost = prepareStatement(`${buildPostViewSql('posts')} where posts.id = :postId`);

export async function getPost(context, { actorId, postId }) {
  const [row] = await selectPost(context.db, { actorId, postId });
  if (!row) throw new AppError('not_found');

  const post = toPostView(row);
  return post.kind === 'job'
    ? { ...post, ...(await loadJobDetails(context, post, actorId)) }
    : post;
}
