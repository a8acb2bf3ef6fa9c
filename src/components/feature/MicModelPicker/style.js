import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../constants/theme';

export const CARD_GAP = spacing.sm;
const CARD_PADDING = 10;
/** A card's padding and border. */
export const CARD_INSET = CARD_PADDING + 1;

export default StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter},
  content: {gap: CARD_GAP, paddingHorizontal: sizes.gutter},
  card: {padding: CARD_PADDING, paddingTop: spacing.sm},
});
