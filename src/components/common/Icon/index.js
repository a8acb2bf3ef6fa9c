import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../../../constants/theme';

/**
 * A decorative Material Design icon; the control around it carries the label.
 *
 * @param {{name: string, size?: number, color?: string}} props
 */
export default function Icon({name, size = 24, color = colors.text}) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
