import {View} from 'react-native';
import Chip from '../Chip';
import styles from './style';

/**
 * A single choice among a few short options.
 *
 * @template Value
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export default function ChipGroup({label, options, value, onChange, disabled}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}
