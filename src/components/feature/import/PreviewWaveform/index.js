import {useCallback} from 'react';
import {readPreviewPeaks} from '../../../../audio/import';
import {colors} from '../../../../constants/theme';
import {useServices} from '../../../../context/ServicesContext';
import {useAsyncResult} from '../../../../hooks/useAsyncResult';
import Waveform, {getBarCount} from '../../../common/Waveform';

// A bar spans seconds, over which a song's maximum hardly varies. The mean of
// several shorter maxima shows its sections.
const PEAKS_PER_BAR = 64;

/** Levels relative to the loudest bar. A peak is the square root of an amplitude. */
function computeLevels(peaks, barCount) {
  const sums = new Array(barCount).fill(0);
  peaks.forEach((peak, index) => {
    sums[Math.floor(index / PEAKS_PER_BAR)] += peak ** 2;
  });
  const maximum = Math.max(1, ...sums);
  return sums.map(sum => sum / maximum);
}

/** Draws a flat line until the peaks are decoded, or if only the server can decode them. */
export default function PreviewWaveform({
  path,
  width,
  height,
  color = colors.accentSoft,
}) {
  const services = useServices();
  const barCount = getBarCount(width);
  const {value: peaks} = useAsyncResult(
    useCallback(
      signal =>
        readPreviewPeaks(services, {
          path,
          barCount: barCount * PEAKS_PER_BAR,
          signal,
        }),
      [services, path, barCount],
    ),
  );
  return (
    <Waveform
      levels={computeLevels(peaks ?? [], barCount)}
      width={width}
      height={height}
      color={peaks ? color : colors.outline}
    />
  );
}
