import { Image, StyleSheet, View } from 'react-native';
import { toPhotoSource } from '../../api/photoApi.js';
import { colors, tones } from '../../styles/theme.js';
import { formatName } from '../../utils/format.js';
import AppText from './AppText.js';

const AVATAR_TONES = ['navy', 'teal', 'violet', 'gold'];

function getInitials(name) {
  return name
    .split(' ')
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export default function Avatar({ person, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (person.photoUrl) {
    return (
      <Image aria-hidden source={toPhotoSource(person.photoUrl)} style={[shape, styles.photo]} />
    );
  }

  const name = formatName(person);
  const { color, backgroundColor } = tones[AVATAR_TONES[name.length % AVATAR_TONES.length]];
  return (
    <View aria-hidden style={[shape, styles.initials, { backgroundColor }]}>
      <AppText
        variant="strong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.inset },
  initials: { alignItems: 'center', justifyContent: 'center' },
});
