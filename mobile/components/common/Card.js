import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

export default function Card({ icon, tone, title, subtitle, children }) {
  return (
    <View style={layout.card}>
      {title && (
        <View style={layout.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={layout.fill}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
            {subtitle && <AppText variant="caption">{subtitle}</AppText>}
          </View>
        </View>
      )}
      {children}
    </View>
  );
}
