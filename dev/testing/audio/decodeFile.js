import {probeAudio, runFfmpeg} from '../../services/node/ffmpeg';

/** Decodes a file with ffmpeg, which shares no code with the app. */
export function decodeFile(path) {
  const {sampleRate, channelCount, container} = probeAudio(path);
  const channels = Array.from({length: channelCount}, (_, channelIndex) => {
    const bytes = runFfmpeg(
      ['-i', path, '-af', `pan=mono|c0=c${channelIndex}`],
      ['-f', 'f32le', '-'],
    );
    return new Float32Array(new Uint8Array(bytes).buffer);
  });
  return {sampleRate, container, channels};
}
