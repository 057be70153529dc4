import { buildAppConfig } from '@manita/mobile/app.config.js';

const appConfig = buildAppConfig('../../mobile');

export default {
  ...appConfig,
  platforms: ['web'],
  web: { favicon: appConfig.icon, output: 'single' },
};
