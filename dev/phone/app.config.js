import { buildAppConfig } from '@manita/mobile/app.config.js';

export default { ...buildAppConfig('../../mobile'), slug: 'manita-dev' };
