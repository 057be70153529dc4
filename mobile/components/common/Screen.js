import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import OfflineBanner from './OfflineBanner.js';
import ScreenHeader from './ScreenHeader.js';

/** The frame of every screen: header, offline banner, content and an optional sticky `footer`. */
export default function Screen({ title, isRoot = false, actions, footer, children }) {
  return (
    // Android is edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} isRoot={isRoot} actions={actions} />
      <OfflineBanner />
      <View style={layout.fill}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
