import { deleteExpiredSessions } from '../auth/sessions.js';
import { sweepEndedExperiences } from '../experiences/sweepEndedExperiences.js';
import { sweepDueJobs } from '../jobs/settlement.js';
import { deleteUnattachedPhotos } from '../photos/photos.js';

/**
 * Each task must be safe when several processes run it at once. Holds are released first, because
 * that can make a due job affordable.
 */
export const scheduledTasks = [
  sweepEndedExperiences,
  sweepDueJobs,
  deleteExpiredSessions,
  deleteUnattachedPhotos,
];
