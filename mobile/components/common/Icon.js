import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../styles/theme.js';

/** Always decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = 20, color = colors.secondary }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
