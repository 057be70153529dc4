import { activityRoutes } from '../activity/routes.js';
import { authRoutes } from '../auth/routes.js';
import { chatRoutes } from '../chat/routes.js';
import { communityRoutes } from '../communities/routes.js';
import { experienceRoutes } from '../experiences/routes.js';
import { friendRoutes } from '../friends/routes.js';
import { homeRoutes } from '../home/routes.js';
import { itemRoutes } from '../items/routes.js';
import { jobRoutes } from '../jobs/routes.js';
import { ledgerRoutes } from '../ledger/routes.js';
import { memberRoutes } from '../members/routes.js';
import { photoRoutes } from '../photos/routes.js';
import { placeRoutes } from '../places/routes.js';
import { postRoutes } from '../posts/routes.js';
import { supportRoutes } from '../support/routes.js';

async function checkHealth({ db }) {
  await db.raw('select 1');
  return { status: 'ok' };
}

export const routes = [
  { method: 'get', path: '/health', isPublic: true, operation: checkHealth },
  ...homeRoutes,
  ...ledgerRoutes,
  ...postRoutes,
  ...jobRoutes,
  ...communityRoutes,
  ...activityRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...experienceRoutes,
  ...friendRoutes,
  ...itemRoutes,
  ...memberRoutes,
  ...photoRoutes,
  ...placeRoutes,
  ...supportRoutes,
];
