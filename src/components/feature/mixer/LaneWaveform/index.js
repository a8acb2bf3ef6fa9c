import {useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue} from 'react-native-reanimated';
import {colors, withOpacity} from '../../../../constants/theme';
import {useSharedDraft} from '../../../../hooks/mixer/useSharedDraft';
import {getTakeTiming} from '../../../../utils/mixer/takeTiming';
import Playhead from '../Playhead';
import TakeEditor from '../TakeEditor';
import {
  createScrollPan,
  createScrubPan,
  createSeekTap,
} from '../timelineGestures';
import TimelineRange from '../TimelineRange';
import styles from './style';
import TrackBars from './TrackBars';
import TrimShade from './TrimShade';

// Audio is dimmed by covering it with the lane's own color at these opacities.
const UNPLAYED_SHADE_OPACITY = 0.45;
const TRIMMED_SHADE_OPACITY = 0.82;

/** A lane's part of the timeline. A drag scrubs, or scrolls when zoomed in. */
export default function LaneWaveform({
  track,
  timeline,
  loopRange,
  editor,
  height,
  color,
  isSelected,
  onSelect,
}) {
  const timing = useMemo(() => getTakeTiming(track), [track]);
  const draftTiming = useSharedDraft(timing);
  const offsetMs = useDerivedValue(() => draftTiming.get().startOffsetMs);

  const isTake = track.kind === 'recording';
  const isZoomed = timeline.spanMs < timeline.durationMs;
  const laneColor = isSelected ? colors.selectedLane : colors.lane;
  const gesture = Gesture.Race(
    isZoomed ? createScrollPan(timeline) : createScrubPan(timeline),
    createSeekTap(timeline, onSelect),
  );

  return (
    <View style={[styles.container, {height}]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="waveform" style={styles.surface}>
          <TrackBars
            track={track}
            timeline={timeline}
            offsetMs={offsetMs}
            height={height}
            color={color}
          />
          {isTake && (
            <TrimShade
              timeline={timeline}
              draftTiming={draftTiming}
              color={withOpacity(laneColor, TRIMMED_SHADE_OPACITY)}
            />
          )}
          <Playhead
            timeline={timeline}
            isHiddenAtStart
            style={[
              styles.playhead,
              {backgroundColor: withOpacity(laneColor, UNPLAYED_SHADE_OPACITY)},
            ]}
          />
          {loopRange && (
            <TimelineRange
              timeline={timeline}
              range={loopRange}
              style={styles.loop}
            />
          )}
        </View>
      </GestureDetector>
      {isTake && isSelected && (
        <TakeEditor
          name={track.name}
          timeline={timeline}
          timing={timing}
          draftTiming={draftTiming}
          onEdit={(subject, changes) =>
            editor.editTrack(track, subject, changes)
          }
        />
      )}
    </View>
  );
}
