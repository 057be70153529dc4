import { COMMUNITY_SCENES } from './communityScenes.js';
import { JOB_SCENES } from './jobScenes.js';
import { PERSONAL_SCENES } from './personalScenes.js';
import { STATE_SCENES } from './stateScenes.js';

/**
 * Every screen and its main states. A scene starts on Home as `role` (the founder by default) of
 * the sample timebank, and calls `capture(name)` on each screen that it reaches.
 */
export const SCENES = [...JOB_SCENES, ...COMMUNITY_SCENES, ...PERSONAL_SCENES, ...STATE_SCENES];
