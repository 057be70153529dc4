const SETTINGS_SCREENS = {
  'profile-edit': 'profile.editTitle',
  blocked: 'blocks.title',
  about: 'about.title',
};

export const PERSONAL_FLOWS = [
  {
    name: 'chat and friends',
    async runFlow({ phone, t, content, captureScreen }) {
      await phone.openTab(t('tabs.Chats'));
      await captureScreen('chats');
      await phone.tapRow(t('friends.title'));
      await captureScreen('friends');
      await phone.tap(t('common.back'));
      await phone.tapRow(content.chat.at(-1));
      await captureScreen('conversation');
      await phone.tap(t('chat.viewProfile'));
      await captureScreen('member-profile');
    },
  },
  {
    name: 'settings',
    async runFlow({ phone, t, captureScreen }) {
      await phone.tapRow(t('activity.title'));
      await captureScreen('activity');
      await phone.tap(t('common.back'), t('settings.title'));
      await captureScreen('settings');
      for (const [screenName, rowKey] of Object.entries(SETTINGS_SCREENS)) {
        await phone.tapRow(t(rowKey));
        await captureScreen(screenName);
        await phone.tap(t('common.back'));
      }
      await phone.tap(t('settings.deleteAccount'));
      await captureScreen('sheet-delete-account');
      await phone.tap(t('common.close'), t('support.title'));
      await captureScreen('support');
      await phone.tap(t('support.newTicket'));
      await captureScreen('new-ticket');
    },
  },
];
