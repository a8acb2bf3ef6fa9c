import {useDerivedValue} from 'react-native-reanimated';
import {getClipRange} from '../../../../utils/mixer/takeTiming';
import TimelineRange from '../TimelineRange';
import styles from './style';

/** Covers the audio that is trimmed off each end of a take. */
export default function TrimShade({timeline, draftTiming, color}) {
  const before = useDerivedValue(() => ({
    startMs: -Infinity,
    endMs: getClipRange(draftTiming.get()).startMs,
  }));
  const after = useDerivedValue(() => ({
    startMs: getClipRange(draftTiming.get()).endMs,
    endMs: Infinity,
  }));
  const style = {backgroundColor: color};
  return (
    <>
      <TimelineRange
        timeline={timeline}
        range={before}
        style={[style, styles.trimmedStart]}
      />
      <TimelineRange
        timeline={timeline}
        range={after}
        style={[style, styles.trimmedEnd]}
      />
    </>
  );
}
