import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {colors} from '../../../../constants/theme';
import {METER_FLOOR_DB} from '../../../../utils/record/inputLevel';
import AppText from '../../../common/AppText';
import styles from './style';

const SEGMENT_COUNT = 36;
const SEGMENT_DB = -METER_FLOOR_DB / SEGMENT_COUNT;
const SEGMENT_GAP = 2;
const HEIGHT = 10;
const ZONES = [
  {minDb: -3, color: colors.danger},
  {minDb: -12, color: colors.warning},
  {minDb: METER_FLOOR_DB, color: colors.success},
];

function getSegmentColor(index) {
  const segmentDb = METER_FLOOR_DB + index * SEGMENT_DB;
  return ZONES.find(({minDb}) => segmentDb >= minDb).color;
}

const Segments = memo(({width, litCount}) => {
  const pitch = (width + SEGMENT_GAP) / SEGMENT_COUNT;
  return (
    <Svg width={width} height={HEIGHT}>
      {Array.from({length: SEGMENT_COUNT}, (_, index) => (
        <Rect
          key={index}
          x={index * pitch}
          width={Math.max(pitch - SEGMENT_GAP, 0)}
          height={HEIGHT}
          rx={2}
          fill={index < litCount ? getSegmentColor(index) : colors.track}
        />
      ))}
    </Svg>
  );
});

function describeLevel(levelDb, isClipping) {
  if (isClipping) {
    return 'Too loud';
  }
  return levelDb > METER_FLOOR_DB
    ? `−${Math.max(Math.round(-levelDb), 1)} dB`
    : 'No signal';
}

/** @param {{width: number, isOff: boolean, levelDb: number, isClipping: boolean}} props */
export default function LevelMeter({width, isOff, levelDb, isClipping}) {
  const litCount = Math.round((levelDb - METER_FLOOR_DB) / SEGMENT_DB);
  const levelText = isOff ? 'Off' : describeLevel(levelDb, isClipping);
  return (
    <View
      accessible
      role="meter"
      aria-label="Input level"
      aria-valuemin={0}
      aria-valuemax={SEGMENT_COUNT}
      aria-valuenow={litCount}
      aria-valuetext={levelText}
      style={styles.meter}>
      <Segments width={width} litCount={litCount} />
      <View style={styles.labels}>
        <AppText variant="small" color={colors.textSecondary}>
          Input level
        </AppText>
        <AppText
          variant={isClipping ? 'smallStrong' : 'small'}
          color={isClipping ? colors.danger : colors.textSecondary}
          isTabular>
          {levelText}
        </AppText>
      </View>
    </View>
  );
}
