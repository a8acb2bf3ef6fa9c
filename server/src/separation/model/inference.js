import {InferenceSession, Tensor} from 'onnxruntime-node';
import {
  CHANNEL_COUNT,
  concatenateSamples,
  deinterleave,
  INT16_FULL_SCALE,
  interleave,
  measurePeak,
} from '../../audio/pcm.js';
import {SEGMENT_FRAME_COUNT} from '../segments.js';
import {
  BIN_COUNT,
  computeSpectrogram,
  invertSpectrogram,
  SPECTROGRAM_LENGTH,
  STEP_COUNT,
} from './stft.js';

/** A segment that peaks below this rounds to zero in the 16-bit stems. */
const SILENCE_PEAK = 0.5 / INT16_FULL_SCALE;

/**
 * @param {{path: string, threadCount: number, executionProvider: string}} options
 * @returns {Promise<InferenceSession>}
 */
export function createSession({path, threadCount, executionProvider}) {
  return InferenceSession.create(path, {
    executionProviders: [executionProvider],
    intraOpNumThreads: threadCount,
    // Memory patterns allocate a second arena block and gain no speed.
    enableMemPattern: false,
    // Attention weights underflow, and denormals triple its time on Intel CPUs.
    extra: {session: {set_denormal_as_zero: '1'}},
  });
}

/** Returns the model's input tensors for one segment of interleaved stereo. */
function createFeeds(inputNames, samples) {
  const channels = deinterleave(samples);
  return {
    [inputNames.waveform]: new Tensor(concatenateSamples(channels), [
      1,
      CHANNEL_COUNT,
      SEGMENT_FRAME_COUNT,
    ]),
    [inputNames.spectrogram]: new Tensor(
      concatenateSamples(channels.map(computeSpectrogram)),
      [1, 2 * CHANNEL_COUNT, BIN_COUNT, STEP_COUNT],
    ),
  };
}

function scaleInPlace(samples, gain) {
  for (let index = 0; index < samples.length; index++) {
    samples[index] *= gain;
  }
  return samples;
}

/** A stem's channel is the sum of the model's spectrogram and time branches. */
function synthesizeChannel({spectrogram, waveform}, channelIndex) {
  const selectChannel = ({data}, length) =>
    data.subarray(channelIndex * length, (channelIndex + 1) * length);
  const channel = invertSpectrogram(
    selectChannel(spectrogram, SPECTROGRAM_LENGTH),
  );
  const timeBranch = selectChannel(waveform, SEGMENT_FRAME_COUNT);
  for (let index = 0; index < channel.length; index++) {
    channel[index] += timeBranch[index];
  }
  return channel;
}

function synthesizeStem(outputs, stemIndex) {
  return interleave([
    synthesizeChannel(outputs, stemIndex * CHANNEL_COUNT),
    synthesizeChannel(outputs, stemIndex * CHANNEL_COUNT + 1),
  ]);
}

/**
 * Separates one segment. The model always sees it at full scale, so the result
 * does not depend on the recording's level.
 *
 * @param {object} options
 * @param {InferenceSession} options.session
 * @param {import('./manifest.js').Manifest} options.manifest
 * @param {Float32Array} options.samples `SEGMENT_FRAME_COUNT` frames.
 * @param {string[]} options.types The stems to return, from `manifest.stems`.
 * @returns {Promise<Float32Array[]>} In the order of `types`.
 */
export async function estimateStems({session, manifest, samples, types}) {
  const peak = measurePeak(samples);
  if (peak < SILENCE_PEAK) {
    return types.map(() => new Float32Array(samples.length));
  }
  const normalized = scaleInPlace(samples.slice(), 1 / peak);
  const tensors = await session.run(createFeeds(manifest.inputs, normalized));
  const outputs = {
    spectrogram: tensors[manifest.outputs.spectrogram],
    waveform: tensors[manifest.outputs.waveform],
  };
  const stemCount = outputs.waveform.dims[1];
  if (stemCount !== manifest.stems.length) {
    throw new Error(
      `The model returned ${stemCount} stems, but its manifest has stems=${manifest.stems}`,
    );
  }
  return types.map(type =>
    scaleInPlace(synthesizeStem(outputs, manifest.stems.indexOf(type)), peak),
  );
}
