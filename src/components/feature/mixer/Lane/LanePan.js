import {View} from 'react-native';
import AppText from '../../../common/AppText';
import IconButton from '../../../common/IconButton';
import Slider from '../../../common/Slider';
import {colors} from '../../../../constants/theme';
import {useSliderDraft} from '../../../../hooks/useSliderDraft';
import {formatPan} from '../../../../utils/mixer/format';
import {PAN_SCALE} from '../../../../utils/mixer/scales';
import styles from './style';

const LEGEND_PROPS = {
  'aria-hidden': true,
  variant: 'small',
  color: colors.textSecondary,
};

/** The row of an expanded lane: its pan control and its options button. */
export default function LanePan({track, editor, color, onOpenMenu}) {
  const [pan, sliderProps] = useSliderDraft({
    value: track.pan,
    onPreview: value => editor.previewTrack(track, {pan: value}),
    onCommit: value => editor.editTrack(track, 'pan', {pan: value}),
  });
  return (
    <View style={[styles.row, styles.panRow]}>
      <AppText {...LEGEND_PROPS} style={styles.panTitle}>
        Pan
      </AppText>
      <AppText {...LEGEND_PROPS}>L</AppText>
      <Slider
        {...sliderProps}
        label={`${track.name} pan`}
        defaultValue={0}
        scale={PAN_SCALE}
        formatValue={formatPan}
        color={color}
        isCentered
      />
      <AppText {...LEGEND_PROPS}>R</AppText>
      <AppText
        aria-hidden
        variant="small"
        isTabular
        style={[styles.readout, styles.panReadout]}>
        {formatPan(pan)}
      </AppText>
      <IconButton
        icon="dots-horizontal"
        label={`${track.name} options`}
        size={22}
        onPress={onOpenMenu}
      />
    </View>
  );
}
