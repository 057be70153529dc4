import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { usePreferenceStore } from '../../stores/preferenceStore.js';
import { colors, spacing } from '../../styles/theme.js';
import ListRow from '../common/ListRow.js';

export default function NotificationsSwitch() {
  const { t } = useTranslation();
  const isEnabled = usePreferenceStore((state) => state.areNotificationsEnabled);
  const control = (
    <Switch
      aria-label={t('settings.notifications')}
      value={isEnabled}
      onValueChange={(areNotificationsEnabled) =>
        usePreferenceStore.setState({ areNotificationsEnabled })
      }
      trackColor={{ true: colors.teal, false: colors.inputBorder }}
      thumbColor={colors.card}
      hitSlop={spacing.md}
    />
  );
  return (
    <ListRow
      icon="notifications"
      tone="gold"
      title={t('settings.notifications')}
      subtitle={t('settings.notificationsText')}
      trailing={control}
    />
  );
}
