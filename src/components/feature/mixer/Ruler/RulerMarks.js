import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../../constants/theme';
import {getRulerMarks} from '../../../../utils/mixer/ruler';
import {convertTimeToX} from '../../../../utils/mixer/viewport';
import TimelineCanvas from '../TimelineCanvas';
import RulerLabel from './RulerLabel';
import styles from './style';

const TICK_HEIGHT = 5;
const LABELED_TICK_HEIGHT = 10;

function buildTicksPath(timesMs, canvas, height) {
  const top = (LABELED_TICK_HEIGHT - height) / 2;
  return timesMs
    .map(timeMs => convertTimeToX(timeMs, canvas, canvas.width - 1) + 0.5)
    .map(x => `M${x.toFixed(1)} ${top}v${height}`)
    .join('');
}

function RulerMarks({timeline}) {
  const {canvas} = timeline;
  const {labelTimesMs, tickTimesMs} = getRulerMarks(canvas);
  const path =
    buildTicksPath(tickTimesMs, canvas, TICK_HEIGHT) +
    buildTicksPath(labelTimesMs, canvas, LABELED_TICK_HEIGHT);
  return (
    <>
      {labelTimesMs.map(timeMs => (
        <RulerLabel key={timeMs} timeline={timeline} timeMs={timeMs} />
      ))}
      <View style={styles.band}>
        <TimelineCanvas timeline={timeline} canvas={canvas}>
          <Svg width={canvas.width} height={LABELED_TICK_HEIGHT}>
            <Path d={path} stroke={colors.outline} />
          </Svg>
        </TimelineCanvas>
      </View>
    </>
  );
}

export default memo(RulerMarks);
