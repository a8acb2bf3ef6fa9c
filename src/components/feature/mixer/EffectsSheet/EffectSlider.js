import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Slider from '../../../common/Slider';
import {DEFAULT_EFFECTS} from '../../../../constants/mix';
import {colors} from '../../../../constants/theme';
import {useSliderDraft} from '../../../../hooks/useSliderDraft';
import {formatPercent} from '../../../../utils/mixer/format';
import {PERCENT_SCALE} from '../../../../utils/mixer/scales';
import styles from './style';

/** Edits the track field named `field`; by default a percentage. */
export default function EffectSlider({
  track,
  editor,
  effect,
  name,
  field,
  scale = PERCENT_SCALE,
  formatValue = formatPercent,
}) {
  const label = `${effect} ${name.toLowerCase()}`;
  const [draftValue, sliderProps] = useSliderDraft({
    value: track[field],
    onPreview: value => editor.previewTrack(track, {[field]: value}),
    onCommit: value => editor.editTrack(track, label, {[field]: value}),
  });
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="caption"
        color={colors.textSecondary}
        style={styles.name}>
        {name}
      </AppText>
      <Slider
        {...sliderProps}
        label={label}
        defaultValue={DEFAULT_EFFECTS[field]}
        scale={scale}
        formatValue={formatValue}
      />
      <AppText aria-hidden variant="caption" isTabular style={styles.value}>
        {formatValue(draftValue)}
      </AppText>
    </View>
  );
}
