export const STATE_FLOWS = [
  {
    name: 'a first visit',
    role: 'visitor',
    async runFlow({ phone, t, language, captureScreen }) {
      await captureScreen('sign-in');
      await phone.signIn(language === 'es' ? 'Rocío Vega' : 'Rosie Vale', t('signIn.google'));
      await phone.expectText(t('profile.setupTitle'));
      await captureScreen('profile-setup');
      await phone.tap(t('common.save'));
      for (const tabName of ['Home', 'Wallet', 'Chats', 'Discover']) {
        await phone.openTab(t(`tabs.${tabName}`));
        await captureScreen(`${tabName.toLowerCase()}-empty`);
      }
      await phone.fill({ [t('places.search')]: language === 'es' ? 'Oaxaca' : 'Ullapool' });
      await phone.tapRow(language === 'es' ? 'Oaxaca' : 'Ullapool');
      await captureScreen('discover-nothing-near');
      await phone.tap(t('discover.beTheFirst'));
      await phone.fill({ [t('communityForm.name')]: t('communityForm.namePlaceholder') });
      await phone.tap(t('communityForm.create'));
      await phone.expectText(t('board.title'));
      await captureScreen('community-new');
    },
  },
  {
    name: 'a bad connection',
    breaksNetwork: true,
    async runFlow({ phone, t, captureScreen }) {
      const stalledRoutes = [];
      await phone.page.route('**/jobs?*', (route) => stalledRoutes.push(route));
      await phone.waitUntilCached('/wallet/summary');
      await phone.tap(t('jobs.myJobs'));
      await captureScreen('list-loading', { isLoading: true });
      await Promise.all(stalledRoutes.map((route) => route.abort()));
      await captureScreen('list-failed');
      await phone.setOffline(true);
      await phone.expectText(t('common.offline'));
      await captureScreen('list-offline');
      await phone.tap(t('common.back'));
      await phone.openTab(t('tabs.Wallet'));
      await captureScreen('wallet-offline');
    },
  },
];
