import {Pressable} from 'react-native';
import styles from './style';

/** A Pressable with the button role and the app's pressed and disabled looks. */
export default function Touchable({style, disabled, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
