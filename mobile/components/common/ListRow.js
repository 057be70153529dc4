import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import { formatName } from '../../utils/format.js';
import AppText from './AppText.js';
import Avatar from './Avatar.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Touchable from './Touchable.js';

// From this scale the text needs the width that the decorative icon takes.
const LARGE_FONT_SCALE = 1.6;

/** A row led by an `icon` or a `person`. With `isCard` it stands alone, outside a Card. */
export default function ListRow({
  icon,
  tone,
  person,
  title = formatName(person),
  titleLineCount,
  subtitle,
  subtitleLineCount = 4,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isCard = false,
}) {
  const { fontScale } = useWindowDimensions();
  const leading = person ? <Avatar person={person} /> : <IconTile icon={icon} tone={tone} />;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[isCard && layout.card, isCard && styles.card, layout.row]}
    >
      {fontScale < LARGE_FONT_SCALE && leading}
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing || (hasChevron && <Icon name="chevron-forward" size={16} color={colors.muted} />)}
    </Container>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
