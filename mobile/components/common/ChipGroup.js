import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import Chip from './Chip.js';
import HorizontalScroller from './HorizontalScroller.js';

/** A single choice among `options`, each `{ value, label }`. */
export default function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? <HorizontalScroller>{chips}</HorizontalScroller> : chips;
}
