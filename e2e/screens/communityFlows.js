const ADMIN_SCREENS = {
  requests: 'admin.requests',
  members: 'admin.membersText',
  disputes: 'disputes.title',
  statistics: 'statistics.title',
  payments: 'admin.paymentsText',
  'edit-community': 'admin.editDetails',
};

function openOwnCommunity({ phone, t }) {
  return phone.tapRow(t('community.memberCount', { count: 5 }));
}

export const COMMUNITY_FLOWS = [
  {
    name: 'finding and starting a timebank',
    role: 'newcomer',
    async runFlow({ phone, t, content, captureScreen }) {
      await captureScreen('home-pending');
      await phone.tapRow(content.community.name);
      await captureScreen('community-pending');
      await phone.tap(t('common.back'));
      await phone.openTab(t('tabs.Discover'));
      await captureScreen('discover');
      await phone.fill({ [t('places.search')]: 'cordoba' });
      await phone.expectText('Córdoba');
      await captureScreen('place-search');
      await phone.tap(t('community.start'));
      await captureScreen('create-community');
    },
  },
  {
    name: 'the board',
    async runFlow({ phone, t, content, captureScreen }) {
      await openOwnCommunity({ phone, t });
      await captureScreen('community');
      await phone.tap(t('invite.button'));
      await captureScreen('invite');
      await phone.tap(t('common.back'));
      await phone.openTab(t('board.tabs.experience'));
      await phone.tapRow(content.experience.title);
      await captureScreen('experience');
      await phone.tap(t('experience.guestList'));
      await captureScreen('guests');
      await phone.tap(t('common.back'), t('common.back'));
      await phone.openTab(t('board.tabs.item'));
      await phone.tapRow(content.item.title);
      await captureScreen('item');
      await phone.tap(t('photos.position', { number: 1, count: 1 }));
      await captureScreen('photo-viewer');
    },
  },
  {
    name: 'reserving an item',
    role: 'coAdmin',
    async runFlow({ phone, t, content, captureScreen }) {
      await openOwnCommunity({ phone, t });
      await phone.tap(t('leave.button'));
      await captureScreen('sheet-leave');
      await phone.tap(t('common.close'));
      await phone.openTab(t('board.tabs.item'));
      await phone.tapRow(content.item.title);
      await phone.tap(t('item.reserve'));
      await captureScreen('reserve-item');
    },
  },
  {
    name: 'running a timebank',
    async runFlow({ phone, t, captureScreen }) {
      await openOwnCommunity({ phone, t });
      await phone.tapRow(t('admin.title'));
      await captureScreen('community-settings');
      for (const [screenName, rowKey] of Object.entries(ADMIN_SCREENS)) {
        await phone.tapRow(t(rowKey));
        await captureScreen(screenName);
        await phone.tap(t('common.back'));
      }
    },
  },
];
