import {fromByteArray, toByteArray} from 'base64-js';

// The phone's decoder divides by this, not by 32768.
const FULL_SCALE = 32767;

/** Converts base64 of interleaved 16-bit samples to one Float32Array a channel. */
export function decodePcmChannels(base64, channelCount) {
  const pcm = new Int16Array(toByteArray(base64).buffer);
  return Array.from({length: channelCount}, (_, channelIndex) => {
    const samples = new Float32Array(pcm.length / channelCount);
    for (let frame = 0; frame < samples.length; frame++) {
      samples[frame] = pcm[frame * channelCount + channelIndex] / FULL_SCALE;
    }
    return samples;
  });
}

/** The inverse of `decodePcmChannels`, for samples within full scale. */
export function encodePcmChannels(channels) {
  const {round} = Math;
  const pcm = new Int16Array(channels.length * channels[0].length);
  channels.forEach((samples, channelIndex) =>
    samples.forEach((sample, frame) => {
      pcm[frame * channels.length + channelIndex] = round(sample * FULL_SCALE);
    }),
  );
  return fromByteArray(new Uint8Array(pcm.buffer));
}
