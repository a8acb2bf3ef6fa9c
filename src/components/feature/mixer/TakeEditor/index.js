import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue} from 'react-native-reanimated';
import {getClipRange, moveTake} from '../../../../utils/mixer/takeTiming';
import {createEditPan} from '../timelineGestures';
import TimelineRange from '../TimelineRange';
import styles from './style';
import TrimHandle from './TrimHandle';

/**
 * The frame around the selected take: a drag inside moves the take, and a drag
 * on either side trims it. TakeTimingSheet offers the same edits as buttons.
 */
export default function TakeEditor({
  name,
  timeline,
  timing,
  draftTiming,
  onEdit,
}) {
  const {durationMs} = timeline;
  const range = useDerivedValue(() => getClipRange(draftTiming.get()));

  const previewMove = deltaMs => {
    'worklet';
    draftTiming.set(moveTake(timing, deltaMs, durationMs));
  };
  const commitMove = deltaMs =>
    onEdit('move', moveTake(timing, deltaMs, durationMs));

  const handleProps = {timeline, range, timing, draftTiming, onEdit};
  return (
    <>
      <TimelineRange timeline={timeline} range={range}>
        <GestureDetector
          gesture={createEditPan(timeline, previewMove, commitMove)}
          touchAction="pan-y">
          <View testID="take-frame" style={styles.frame} />
        </GestureDetector>
      </TimelineRange>
      <TrimHandle {...handleProps} edge="startMs" label={`${name} start`} />
      <TrimHandle {...handleProps} edge="endMs" label={`${name} end`} />
    </>
  );
}
