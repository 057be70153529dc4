import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme.js';
import CountBadge from './CountBadge.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({
  icon,
  label,
  badgeCount = 0,
  color = colors.navy,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const fullLabel =
    badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label;
  return (
    <Touchable aria-label={fullLabel} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
