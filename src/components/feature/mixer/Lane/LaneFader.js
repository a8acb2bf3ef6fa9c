import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Slider from '../../../common/Slider';
import Touchable from '../../../common/Touchable';
import {colors} from '../../../../constants/theme';
import {getTrackAppearance} from '../../../../constants/tracks';
import {useSliderDraft} from '../../../../hooks/useSliderDraft';
import {
  formatDecibels,
  formatPan,
  formatVolume,
} from '../../../../utils/mixer/format';
import {VOLUME_SCALE} from '../../../../utils/mixer/scales';
import styles from './style';

/** The volume if it has no column of its own, otherwise a hidden off-center pan. */
function getCaption({track, volumeDb, layout, isExpanded}) {
  if (layout.readoutWidth === 0) {
    return formatVolume(volumeDb);
  }
  return isExpanded || track.pan === 0 ? null : formatPan(track.pan);
}

/** The track's name, which selects it, followed by its fader and level. */
export default function LaneFader({
  track,
  editor,
  layout,
  color,
  isExpanded,
  onSelect,
  onOpenMenu,
}) {
  const appearance = getTrackAppearance(track);
  const [volumeDb, sliderProps] = useSliderDraft({
    value: track.volumeDb,
    onPreview: value => editor.previewTrack(track, {volumeDb: value}),
    onCommit: value => editor.editTrack(track, 'volume', {volumeDb: value}),
  });
  const caption = getCaption({track, volumeDb, layout, isExpanded});

  return (
    <>
      <Touchable
        aria-label={track.name}
        aria-expanded={isExpanded}
        accessibilityHint="Shows pan and track options"
        onPress={onSelect}
        onLongPress={onOpenMenu}
        style={[styles.name, {width: layout.nameWidth}]}>
        {layout.hasIcon && (
          <Icon name={appearance.icon} size={19} color={appearance.color} />
        )}
        <View style={styles.nameText}>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={styles.nameLabel}>
            {track.name}
          </AppText>
          {caption && (
            <AppText
              variant="small"
              color={colors.textSecondary}
              isTabular
              numberOfLines={1}>
              {caption}
            </AppText>
          )}
        </View>
      </Touchable>
      <Slider
        {...sliderProps}
        label={`${track.name} volume`}
        defaultValue={0}
        scale={VOLUME_SCALE}
        formatValue={formatDecibels}
        color={color}
      />
      {layout.readoutWidth > 0 && (
        <AppText
          aria-hidden
          variant="small"
          color={colors.textSecondary}
          isTabular
          numberOfLines={1}
          style={[styles.readout, {width: layout.readoutWidth}]}>
          {formatVolume(volumeDb)}
        </AppText>
      )}
    </>
  );
}
