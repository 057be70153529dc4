import { profileUpdateSchema } from '@manita/rules/profile.js';
import { deleteAccount } from './deleteAccount.js';
import { getMemberProfile } from './getMemberProfile.js';
import { getOwnProfile, updateOwnProfile } from './ownProfile.js';

export const memberRoutes = [
  { method: 'get', path: '/me', operation: getOwnProfile },
  { method: 'patch', path: '/me', body: profileUpdateSchema, operation: updateOwnProfile },
  { method: 'delete', path: '/me', operation: deleteAccount },
  { method: 'get', path: '/users/:userId', operation: getMemberProfile },
];
