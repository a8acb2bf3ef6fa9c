import {fromByteArray} from 'base64-js';
import {
  PEAKS_PER_SECOND,
  toAbsolutePath,
  writePeaks,
  writeWavHeader,
} from '../../src/audio/files';
import {STEM_AMPLITUDE} from './tones';

// A longer track is silent after this, so that a two-hour one is cheap to seed.
const MAX_TONE_SECONDS = 20;

function encodeToneSecond({frequencyHz, sampleRate, channelCount}) {
  const samples = new Int16Array(sampleRate * channelCount).map((_, index) => {
    const seconds = Math.floor(index / channelCount) / sampleRate;
    return (
      32767 * STEM_AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * seconds)
    );
  });
  return fromByteArray(new Uint8Array(samples.buffer));
}

/** A song-like envelope that differs by `variant`, for screenshots. */
function generatePeaks(durationMs, variant) {
  const peakCount = Math.ceil((durationMs / 1000) * PEAKS_PER_SECOND);
  return new Uint8Array(peakCount).map((_, index) => {
    const position = index / peakCount;
    const section = Math.abs(
      Math.sin(position * (5 + (variant % 7)) + variant),
    );
    const detail = Math.abs(Math.sin(Math.floor(position * 90) ** 2 + variant));
    return 255 * section * (0.45 + 0.5 * detail);
  });
}

/** Writes the audio and peaks files of `track`, with a sine as its audio. */
export async function writeToneTrack(
  fileSystem,
  track,
  {frequencyHz, sampleRate},
) {
  const {filePath, channelCount, durationMs} = track;
  const path = toAbsolutePath(fileSystem, filePath);
  const secondCount = Math.min(Math.ceil(durationMs / 1000), MAX_TONE_SECONDS);
  const frameCount = secondCount * sampleRate;
  const toneSecond = encodeToneSecond({frequencyHz, sampleRate, channelCount});
  await writeWavHeader(fileSystem, path, {
    sampleRate,
    channelCount,
    frameCount,
  });
  // A second is a multiple of 3 bytes, so its base64 text can be repeated.
  await fileSystem.appendBase64(path, toneSecond.repeat(secondCount));

  const rawPeaksPath = `${path}.raw`;
  const peaks = generatePeaks(durationMs, frequencyHz);
  await fileSystem.writeBase64(rawPeaksPath, fromByteArray(peaks));
  await writePeaks(fileSystem, filePath, rawPeaksPath);
  await fileSystem.remove(rawPeaksPath);
}
