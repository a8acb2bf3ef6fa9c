import {useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {MIC_MODELS} from '../../../audio/micModels';
import {colors} from '../../../constants/theme';
import {clamp} from '../../../utils/clamp';
import AppText from '../../common/AppText';
import TouchableCard from '../../common/TouchableCard';
import ResponseCurve from './ResponseCurve';
import styles, {CARD_GAP, CARD_INSET} from './style';

const OPTIONS = [
  {id: null, name: 'None', description: 'Your microphone, as it is'},
  ...MIC_MODELS,
];
/** Part of a third card shows at 320 points, which signals that the list scrolls. */
const CARD_WIDTH = 134;
const MAX_CARD_SCALE = 1.4;

/**
 * A horizontal list of mic models that extends over its parent's gutters.
 *
 * @param {object} props
 * @param {string | null} props.value A mic model ID; null is "None".
 * @param {(micModelId: string | null) => void} props.onChange
 * @param {boolean} [props.disabled]
 */
export default function MicModelPicker({value, onChange, disabled}) {
  const listRef = useRef(null);
  const {fontScale} = useWindowDimensions();
  const cardWidth = CARD_WIDTH * clamp(fontScale, 1, MAX_CARD_SCALE);

  function centerSelection({nativeEvent: {layout}}) {
    const index = OPTIONS.findIndex(option => option.id === value);
    const cardEnd = (index + 1) * (cardWidth + CARD_GAP);
    if (cardEnd > layout.width) {
      const x = cardEnd - (layout.width + cardWidth) / 2;
      listRef.current.scrollTo({x, animated: false});
    }
  }

  return (
    <ScrollView
      ref={listRef}
      role="radiogroup"
      aria-label="Mic model"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={centerSelection}
      style={styles.list}
      contentContainerStyle={styles.content}>
      {OPTIONS.map(({id, name, description}) => (
        <TouchableCard
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={id === value}
          accessibilityHint={description}
          isSelected={id === value}
          disabled={disabled}
          onPress={() => onChange(id)}
          style={[styles.card, {width: cardWidth}]}>
          <ResponseCurve
            micModelId={id}
            width={cardWidth - 2 * CARD_INSET}
            color={id === value ? colors.accent : colors.text}
          />
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="small" color={colors.textSecondary}>
            {description}
          </AppText>
        </TouchableCard>
      ))}
    </ScrollView>
  );
}
