import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Playhead from '../Playhead';
import {createScrubPan, createSeekTap} from '../timelineGestures';
import TimelineRange from '../TimelineRange';
import LoopHandle from './LoopHandle';
import RulerMarks from './RulerMarks';
import styles from './style';

/**
 * The time scale, with the playhead and the loop's handles. Screen readers move
 * the playhead with the transport's time readout instead.
 */
export default function Ruler({timeline, loopEditor}) {
  const scrubGesture = Gesture.Race(
    createScrubPan(timeline),
    createSeekTap(timeline),
  );
  const handleProps = {timeline, loopEditor};
  return (
    <View style={styles.ruler}>
      <View style={styles.scale}>
        <GestureDetector gesture={scrubGesture}>
          <View aria-hidden testID="ruler" style={styles.surface}>
            <RulerMarks timeline={timeline} />
            {loopEditor.loop && (
              <View style={styles.band}>
                <TimelineRange
                  timeline={timeline}
                  range={loopEditor.draft}
                  style={styles.loop}
                />
              </View>
            )}
            <Playhead timeline={timeline} style={styles.knob} />
          </View>
        </GestureDetector>
        {loopEditor.loop && (
          <>
            <LoopHandle {...handleProps} edge="startMs" label="Loop start" />
            <LoopHandle {...handleProps} edge="endMs" label="Loop end" />
          </>
        )}
      </View>
    </View>
  );
}
