import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/theme.js';
import Icon from './Icon.js';

export default function IconTile({ icon, tone = 'navy', size = 40 }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size * 0.5} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
