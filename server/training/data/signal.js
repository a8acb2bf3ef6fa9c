import {computeRms} from '../../src/analysis/statistics.js';
import {getRealFft} from '../../src/audio/fft.js';

/** Half the server's rate is enough for the 7.6 kHz that the network sees. */
export const SAMPLE_RATE = 22050;
/** Modulation is updated every 1.5 ms. */
export const CONTROL_BLOCK_SIZE = 32;

export const countSamples = seconds => Math.round(seconds * SAMPLE_RATE);

export const convertPitchToHz = pitch => 440 * 2 ** ((pitch - 69) / 12);

/** Returns a sine in [-1, 1] as a function of time in seconds. */
export function createOscillator(rateHz, phase = 0) {
  return time => Math.sin(2 * Math.PI * rateHz * time + phase);
}

/** Adds `gain * source` to `target`, and returns `target`. */
export function addScaled(target, source, gain) {
  for (let index = 0; index < target.length; index++) {
    target[index] += gain * source[index];
  }
  return target;
}

/** Adds a burst of noise to the start of `samples`, and returns `samples`. */
export function addClick(samples, random, gain) {
  random.drawNoise(countSamples(0.02)).forEach((value, index, {length}) => {
    samples[index] += gain * value * (1 - index / length) ** 2;
  });
  return samples;
}

export function scaleToRms(samples, rms) {
  const gain = rms / (computeRms(samples) + 1e-12);
  return addScaled(new Float32Array(samples.length), samples, gain);
}

/** Reads a fractional `position` by cubic interpolation; 0 outside `samples`. */
export function interpolateSample(samples, position) {
  const index = Math.floor(position);
  if (index < 1 || index + 2 >= samples.length) {
    return 0;
  }
  const fraction = position - index;
  const step = samples[index + 1] - samples[index];
  const startSlope = (samples[index + 1] - samples[index - 1]) / 2;
  const endSlope = (samples[index + 2] - samples[index]) / 2;
  const cubic = startSlope + endSlope - 2 * step;
  const quadratic = step - startSlope - cubic;
  return (
    samples[index] +
    fraction * (startSlope + fraction * (quadratic + fraction * cubic))
  );
}

/**
 * Runs a state-variable filter and mixes its three outputs. With `low` and
 * `high` at 1, `band` is the gain of a peaking equalizer.
 *
 * @param {Float32Array} samples
 * @param {object} options
 * @param {number} options.frequencyHz
 * @param {(time: number) => number} [options.getSweepOctaves]
 */
export function applyFilter(
  samples,
  {
    frequencyHz,
    q = Math.SQRT1_2,
    low = 0,
    band = 0,
    high = 0,
    getSweepOctaves = () => 0,
  },
) {
  const output = new Float32Array(samples.length);
  const damping = 1 / q;
  let bandState = 0;
  let lowState = 0;
  for (let start = 0; start < samples.length; start += CONTROL_BLOCK_SIZE) {
    const sweptHz = frequencyHz * 2 ** getSweepOctaves(start / SAMPLE_RATE);
    const gain = Math.tan(Math.PI * Math.min(0.48, sweptHz / SAMPLE_RATE));
    const scale = 1 / (1 + gain * (gain + damping));
    const end = Math.min(samples.length, start + CONTROL_BLOCK_SIZE);
    // The offset keeps the states out of the slow denormal range in silence.
    bandState += 1e-20;
    for (let index = start; index < end; index++) {
      const highPass =
        scale * (samples[index] - (damping + gain) * bandState - lowState);
      const bandPass = gain * highPass + bandState;
      const lowPass = gain * bandPass + lowState;
      bandState = gain * highPass + bandPass;
      lowState = gain * bandPass + lowPass;
      output[index] =
        low * lowPass + band * damping * bandPass + high * highPass;
    }
  }
  return output;
}

/** Returns the first `samples.length` values of the convolution. */
export function convolve(samples, impulseResponse) {
  const size =
    2 ** Math.ceil(Math.log2(samples.length + impulseResponse.length));
  const fft = getRealFft(size);
  const [signal, filter] = [samples, impulseResponse].map(values => {
    const padded = new Float32Array(size);
    padded.set(values);
    fft.forward(padded, padded);
    return padded;
  });
  const product = new Float32Array(size);
  for (let real = 2, imaginary = 3; real < size; real += 2, imaginary += 2) {
    product[real] =
      (signal[real] * filter[real] - signal[imaginary] * filter[imaginary]) /
      size;
    product[imaginary] =
      (signal[real] * filter[imaginary] + signal[imaginary] * filter[real]) /
      size;
  }
  fft.inverse(product, product);
  return product.slice(0, samples.length);
}

/** Applies a delay and a gain that are functions of time in seconds. */
export function modulate(
  samples,
  {getDelaySeconds = () => 0, getGain = () => 1},
) {
  const output = new Float32Array(samples.length);
  for (let start = 0; start < samples.length; start += CONTROL_BLOCK_SIZE) {
    const end = Math.min(samples.length, start + CONTROL_BLOCK_SIZE);
    const gain = getGain(start / SAMPLE_RATE);
    const delay = getDelaySeconds(start / SAMPLE_RATE) * SAMPLE_RATE;
    const slope =
      (getDelaySeconds(end / SAMPLE_RATE) * SAMPLE_RATE - delay) /
      (end - start);
    for (let index = start; index < end; index++) {
      output[index] =
        gain *
        interpolateSample(samples, index - delay - slope * (index - start));
    }
  }
  return output;
}
