import {useCallback} from 'react';
import {readPreviewPeaks} from '../../../../audio/import';
import {colors} from '../../../../constants/theme';
import {useServices} from '../../../../context/ServicesContext';
import {useAsyncResult} from '../../../../hooks/useAsyncResult';
import {convertPeaksToLevels} from '../../../../utils/waveformLevels';
import Waveform, {getBarCount} from '../../../common/Waveform';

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
      signal => readPreviewPeaks(services, {path, barCount, signal}),
      [services, path, barCount],
    ),
  );
  return (
    <Waveform
      levels={convertPeaksToLevels(peaks ?? new Uint8Array(barCount))}
      width={width}
      height={height}
      color={peaks ? color : colors.outline}
    />
  );
}
