import { StyleSheet } from 'react-native';
import { colors } from '../../styles/theme.js';
import IconButton from '../common/IconButton.js';

/** An icon button inside an input's border. */
export default function InputButton(iconButtonProps) {
  return <IconButton color={colors.muted} style={styles.button} {...iconButtonProps} />;
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.card } });
