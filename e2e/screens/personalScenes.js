const SETTINGS_SCREENS = {
  'profile-edit': 'profile.editTitle',
  blocked: 'blocks.title',
  about: 'about.title',
};

export const PERSONAL_SCENES = [
  {
    name: 'chat and friends',
    async play({ phone, t, story, capture }) {
      await phone.openTab(t('tabs.Chats'));
      await capture('chats');
      await phone.tapRow(t('friends.title'));
      await capture('friends');
      await phone.tap(t('common.back'));
      await phone.tapRow(story.chat.at(-1));
      await capture('conversation');
      await phone.tap(t('chat.viewProfile'));
      await capture('member-profile');
    },
  },
  {
    name: 'settings',
    async play({ phone, t, capture }) {
      await phone.tapRow(t('activity.title'));
      await capture('activity');
      await phone.tap(t('common.back'), t('settings.title'));
      await capture('settings');
      for (const [screenName, rowKey] of Object.entries(SETTINGS_SCREENS)) {
        await phone.tapRow(t(rowKey));
        await capture(screenName);
        await phone.tap(t('common.back'));
      }
      await phone.tap(t('settings.deleteAccount'));
      await capture('sheet-delete-account');
      await phone.tap(t('common.close'), t('support.title'));
      await capture('support');
      await phone.tap(t('support.newTicket'));
      await capture('new-ticket');
    },
  },
];
