import {memo} from 'react';
import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import {getTrackAppearance} from '../../../../constants/tracks';
import LaneWaveform from '../LaneWaveform';
import {Panel} from '../panels';
import LaneButtons from './LaneButtons';
import LaneFader from './LaneFader';
import LanePan from './LanePan';
import MissingAudio from './MissingAudio';
import styles from './style';

/**
 * One track of the Mixer.
 *
 * @param {object} props
 * @param {import('../../../../hooks/mixer/useTimeline').Timeline} props.timeline
 * @param {import('../../../../hooks/mixer/useMixEditor').MixEditor} props.editor
 * @param {?object} props.loopRange A shared TimeRange; null while the loop is off.
 * @param {(trackId: string) => void} props.onSelectTrack
 */
function Lane({
  track,
  timeline,
  loopRange,
  editor,
  layout,
  isAudible,
  isSelected,
  isMissing,
  onSelectTrack,
  onOpenPanel,
}) {
  const color =
    isAudible && !isMissing ? getTrackAppearance(track).color : colors.outline;
  const isExpanded = isSelected || layout.isAlwaysExpanded;
  const selectTrack = () => onSelectTrack(track.id);
  const openMenu = () => openPanel(Panel.TrackMenu);

  function openPanel(panel) {
    selectTrack();
    onOpenPanel(panel);
  }

  return (
    <View
      role="group"
      aria-label={`${track.name} track`}
      style={[styles.lane, isSelected && styles.selected]}>
      <View style={styles.row}>
        <LaneFader
          track={track}
          editor={editor}
          layout={layout}
          color={color}
          isExpanded={isExpanded}
          onSelect={selectTrack}
          onOpenMenu={openMenu}
        />
        <LaneButtons
          track={track}
          editor={editor}
          onOpenEffects={() => openPanel(Panel.Effects)}
        />
      </View>
      {isMissing ? (
        <MissingAudio track={track} height={layout.waveformHeight} />
      ) : (
        <LaneWaveform
          track={track}
          timeline={timeline}
          loopRange={loopRange}
          editor={editor}
          height={layout.waveformHeight}
          color={color}
          isSelected={isSelected}
          onSelect={selectTrack}
        />
      )}
      {isExpanded && (
        <LanePan
          track={track}
          editor={editor}
          color={color}
          onOpenMenu={openMenu}
        />
      )}
    </View>
  );
}

export default memo(Lane);
