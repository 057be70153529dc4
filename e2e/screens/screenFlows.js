import { COMMUNITY_FLOWS } from './communityFlows.js';
import { JOB_FLOWS } from './jobFlows.js';
import { PERSONAL_FLOWS } from './personalFlows.js';
import { STATE_FLOWS } from './stateFlows.js';

/**
 * Every screen and its main states. A flow starts on Home as `role` (the founder by default) of
 * the sample timebank, and calls `captureScreen(name)` on each screen that it reaches.
 */
export const SCREEN_FLOWS = [...JOB_FLOWS, ...COMMUNITY_FLOWS, ...PERSONAL_FLOWS, ...STATE_FLOWS];
