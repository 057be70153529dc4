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

export const COMMUNITY_SCENES = [
  {
    name: 'finding and starting a timebank',
    role: 'newcomer',
    async play({ phone, t, story, capture }) {
      await capture('home-pending');
      await phone.tapRow(story.community.name);
      await capture('community-pending');
      await phone.tap(t('common.back'));
      await phone.openTab(t('tabs.Discover'));
      await capture('discover');
      await phone.fill({ [t('places.search')]: 'cordoba' });
      await phone.expectText('Córdoba');
      await capture('place-search');
      await phone.tap(t('community.start'));
      await capture('create-community');
    },
  },
  {
    name: 'the board',
    async play({ phone, t, story, capture }) {
      await openOwnCommunity({ phone, t });
      await capture('community');
      await phone.tap(t('invite.button'));
      await capture('invite');
      await phone.tap(t('common.back'));
      await phone.openTab(t('board.tabs.experience'));
      await phone.tapRow(story.experience.title);
      await capture('experience');
      await phone.tap(t('experience.guestList'));
      await capture('guests');
      await phone.tap(t('common.back'), t('common.back'));
      await phone.openTab(t('board.tabs.item'));
      await phone.tapRow(story.item.title);
      await capture('item');
      await phone.tap(t('photos.position', { number: 1, count: 1 }));
      await capture('photo-viewer');
    },
  },
  {
    name: 'reserving an item',
    role: 'coAdmin',
    async play({ phone, t, story, capture }) {
      await openOwnCommunity({ phone, t });
      await phone.tap(t('leave.button'));
      await capture('sheet-leave');
      await phone.tap(t('common.close'));
      await phone.openTab(t('board.tabs.item'));
      await phone.tapRow(story.item.title);
      await phone.tap(t('item.reserve'));
      await capture('reserve-item');
    },
  },
  {
    name: 'running a timebank',
    async play({ phone, t, capture }) {
      await openOwnCommunity({ phone, t });
      await phone.tapRow(t('admin.title'));
      await capture('community-settings');
      for (const [screenName, rowKey] of Object.entries(ADMIN_SCREENS)) {
        await phone.tapRow(t(rowKey));
        await capture(screenName);
        await phone.tap(t('common.back'));
      }
    },
  },
];
