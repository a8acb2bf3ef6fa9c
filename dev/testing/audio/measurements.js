export const toDb = gain => 20 * Math.log10(gain);

export const getPeak = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export function getRms(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / Math.max(1, samples.length));
}

/** Returns the amplitude of the sine at `frequencyHz`, through a Hann window. */
export function getAmplitude(samples, frequencyHz, sampleRate) {
  const {cos, sin, PI} = Math;
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, frame) => {
    const windowed = sample * (1 - cos((2 * PI * frame) / samples.length));
    const phase = (2 * PI * frequencyHz * frame) / sampleRate;
    real += windowed * cos(phase);
    imaginary += windowed * sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / Math.max(1, samples.length);
}

/** Returns the largest difference between `samples` and `getExpected(frame)`. */
export function getMaxError(samples, getExpected) {
  if (samples.length === 0) {
    throw new Error('samples is empty');
  }
  return getPeak(samples.map((sample, frame) => sample - getExpected(frame)));
}

/** Returns the largest change between neighboring samples; a click is a large one. */
export const getMaxStep = samples =>
  getMaxError(samples.subarray(1), frame => samples[frame]);

/** Returns the frames that exceed `threshold` after `gapFrames` below it. */
export function findOnsets(samples, {threshold = 1e-4, gapFrames = 1000} = {}) {
  const onsets = [];
  let lastLoudFrame = -Infinity;
  samples.forEach((sample, frame) => {
    if (sample > threshold || sample < -threshold) {
      if (frame - lastLoudFrame > gapFrames) {
        onsets.push(frame);
      }
      lastLoudFrame = frame;
    }
  });
  return onsets;
}

export const getPeakDb = channels => toDb(Math.max(...channels.map(getPeak)));
