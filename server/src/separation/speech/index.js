import {
  addArrays,
  computeRms,
  subtractArrays,
} from '../../analysis/statistics.js';
import {denoiseChannels, downmixChannels} from './denoiser.js';

/** The vocal stem is mostly speech, so full strength would remove too much of it. */
const VOCALS_STRENGTH = 0.6;
const BACKGROUND_STRENGTH = 1;

/**
 * Isolates the speech of one range. HTDemucs removes music, but it leaves
 * ambient noise in its vocal stem and assigns parts of a deep voice to the
 * other stems. Denoising both sides corrects both errors.
 *
 * The denoiser damages singing, so this is for `audioType: 'speech'` only.
 *
 * @param {object} range Left and right channels at `MODEL_SAMPLE_RATE`.
 * @param {Float32Array[]} range.mixture
 * @param {Float32Array[]} range.vocals HTDemucs's vocal stem of `mixture`.
 * @returns {Promise<Float32Array[]>} Aligned with `mixture`.
 */
export async function isolateSpeech({mixture, vocals}) {
  const referenceRms = computeRms(downmixChannels(mixture));
  if (referenceRms === 0) {
    return mixture;
  }
  const background = mixture.map((channel, index) =>
    subtractArrays(channel, vocals[index]),
  );
  const speech = await denoiseChannels(vocals, {
    referenceRms,
    strength: VOCALS_STRENGTH,
  });
  const missedSpeech = await denoiseChannels(background, {
    referenceRms,
    strength: BACKGROUND_STRENGTH,
  });
  return speech.map((channel, index) =>
    addArrays([channel, missedSpeech[index]]),
  );
}
