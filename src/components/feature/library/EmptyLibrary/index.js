import {View} from 'react-native';
import {stemColors} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import ScreenBody from '../../../common/ScreenBody';
import Waveform, {getBarCount} from '../../../common/Waveform';
import styles from './style';

/** Each envelope maps a bar index to a level that suggests its instrument. */
const LANES = [
  {
    stemType: 'vocals',
    width: 170,
    getEnvelope: index => Math.abs(Math.sin(0.5 + index / 10)) ** 1.5,
  },
  {
    stemType: 'drums',
    width: 230,
    getEnvelope: index => [0.95, 0.35, 0.3, 0.2][index % 4],
  },
  {
    stemType: 'bass',
    width: 270,
    getEnvelope: index => 0.55 + 0.45 * Math.cos(index / 9),
  },
  {stemType: 'guitar', width: 230, getEnvelope: index => 1 - (index % 16) / 19},
  {
    stemType: 'other',
    width: 170,
    getEnvelope: index => 0.5 - 0.4 * Math.cos(index / 11),
  },
].map(({stemType, width, getEnvelope}) => ({
  color: stemColors[stemType],
  width,
  levels: Array.from(
    {length: getBarCount(width)},
    (_, index) => getEnvelope(index) * (0.8 + 0.2 * Math.sin(index ** 2)),
  ),
}));

/** @param {{onImport: () => void}} props */
export default function EmptyLibrary({onImport}) {
  const laneHeight = useIsShortScreen() ? 22 : 32;
  return (
    <ScreenBody>
      <EmptyState
        artwork={
          <View style={styles.lanes}>
            {LANES.map(lane => (
              <Waveform key={lane.color} height={laneHeight} {...lane} />
            ))}
          </View>
        }
        title="No projects yet"
        message="Bring in a demo, a rehearsal or a voice memo and hear every part on its own.">
        <Button label="Import" icon="tray-arrow-down" onPress={onImport} />
      </EmptyState>
    </ScreenBody>
  );
}
