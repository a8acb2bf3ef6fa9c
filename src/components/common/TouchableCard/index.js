import cardStyles from '../Card/style';
import Touchable from '../Touchable';

/**
 * A Card that can be pressed. Other props go to Touchable.
 *
 * @param {{isSelected?: boolean}} props
 */
export default function TouchableCard({isSelected, style, ...touchableProps}) {
  return (
    <Touchable
      style={[cardStyles.card, style, isSelected && cardStyles.selected]}
      {...touchableProps}
    />
  );
}
