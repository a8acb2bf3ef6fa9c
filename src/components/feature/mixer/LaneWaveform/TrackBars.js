import {View} from 'react-native';
import Waveform, {getBarCount} from '../../../common/Waveform';
import {colors} from '../../../../constants/theme';
import {useWaveformDrawing} from '../../../../hooks/mixer/useWaveformDrawing';
import TimelineCanvas from '../TimelineCanvas';

/** A track's waveform, or a dotted line while its peaks load. */
export default function TrackBars({track, timeline, offsetMs, height, color}) {
  const drawing = useWaveformDrawing(track, timeline.canvas);
  if (!drawing) {
    return (
      <View role="progressbar" aria-label={`Loading ${track.name}`}>
        <Waveform
          levels={new Uint8Array(getBarCount(timeline.width))}
          width={timeline.width}
          height={height}
          color={colors.outline}
        />
      </View>
    );
  }
  const {canvas, levels} = drawing;
  return (
    <TimelineCanvas timeline={timeline} canvas={canvas} offsetMs={offsetMs}>
      <Waveform
        levels={levels}
        width={canvas.width}
        height={height}
        color={color}
      />
    </TimelineCanvas>
  );
}
