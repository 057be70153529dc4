import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, shadows, spacing } from '../../styles/theme.js';
import { joinDetails } from '../../utils/format.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

// Below the header, so that a banner never covers the back button.
const HEADER_CLEARANCE = 68;

function Banner({ text1: title, text2: body, props: { icon }, onPress }) {
  const { t } = useTranslation();
  useAnnouncement(joinDetails(title, body));

  function handlePress() {
    Toast.hide();
    onPress();
  }

  return (
    <View role="status" style={styles.banner}>
      <Touchable onPress={handlePress} style={[layout.fill, layout.row]}>
        <Icon name={icon} color={colors.goldOnNavy} />
        <View style={layout.fill}>
          <AppText variant="strong" color={colors.onNavy} numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(body) && (
            <AppText variant="caption" color={colors.onNavyMuted} numberOfLines={1}>
              {body}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        color={colors.onNavy}
        style={styles.closeButton}
        onPress={Toast.hide}
      />
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG = { banner: (toast) => toast.isVisible && <Banner {...toast} /> };

export default function BannerHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="banner" config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  closeButton: { backgroundColor: colors.heroOverlay },
});
