import { setQueryData } from '../services/queries.js';
import { apiClient, buildUrl } from './apiClient.js';

export const buildBoardUrl = (params) => buildUrl('/posts', params);
export const buildOwnJobsUrl = (params) => buildUrl('/jobs', params);
export const buildPostUrl = (postId) => `/posts/${postId}`;
export const buildGuestsUrl = (postId) => `/posts/${postId}/guests`;

/** Every write to a post returns the post, which its screens can show without a further request. */
function cachePost(post) {
  setQueryData(buildPostUrl(post.id), post);
  return post;
}

export const createPost = (post) => apiClient.post('/posts', post).then(cachePost);
export const editPost = (postId, changes) =>
  apiClient.patch(buildPostUrl(postId), changes).then(cachePost);
export const sendPostAction = (postId, actionName, body) =>
  apiClient.post(`/posts/${postId}/${actionName}`, body).then(cachePost);
export const sendJobAction = (postId, actionName, body) =>
  apiClient.post(`/jobs/${postId}/${actionName}`, body).then(cachePost);
