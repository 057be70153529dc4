export const STATE_SCENES = [
  {
    name: 'a first visit',
    role: 'visitor',
    async play({ phone, t, language, capture }) {
      await capture('sign-in');
      await phone.signIn(language === 'es' ? 'Rocío Vega' : 'Rosie Vale', t('signIn.google'));
      await phone.expectText(t('profile.setupTitle'));
      await capture('profile-setup');
      await phone.tap(t('common.save'));
      for (const tabName of ['Home', 'Wallet', 'Chats', 'Discover']) {
        await phone.openTab(t(`tabs.${tabName}`));
        await capture(`${tabName.toLowerCase()}-empty`);
      }
      await phone.fill({ [t('places.search')]: language === 'es' ? 'Oaxaca' : 'Ullapool' });
      await phone.tapRow(language === 'es' ? 'Oaxaca' : 'Ullapool');
      await capture('discover-nothing-near');
      await phone.tap(t('discover.beTheFirst'));
      await phone.fill({ [t('communityForm.name')]: t('communityForm.namePlaceholder') });
      await phone.tap(t('communityForm.create'));
      await phone.expectText(t('board.title'));
      await capture('community-new');
    },
  },
  {
    name: 'a bad connection',
    breaksNetwork: true,
    async play({ phone, t, capture }) {
      const stalledRoutes = [];
      await phone.page.route('**/jobs?*', (route) => stalledRoutes.push(route));
      await phone.waitUntilCached('/wallet/summary');
      await phone.tap(t('jobs.myJobs'));
      await capture('list-loading', { isLoading: true });
      await Promise.all(stalledRoutes.map((route) => route.abort()));
      await capture('list-failed');
      await phone.setOffline(true);
      await phone.expectText(t('common.offline'));
      await capture('list-offline');
      await phone.tap(t('common.back'));
      await phone.openTab(t('tabs.Wallet'));
      await capture('wallet-offline');
    },
  },
];
