import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import AppText from './AppText.js';

/** `children` is an optional action at the end of the line. */
export default function SectionHeading({ title, children }) {
  return (
    <View style={[layout.spread, !children && styles.spaced]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: spacing.sm } });
