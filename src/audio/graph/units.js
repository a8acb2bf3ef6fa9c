/** The engine renders in blocks of this many frames. */
export const BLOCK_FRAMES = 128;

export const dbToGain = decibels => 10 ** (decibels / 20);

export const gainToDb = gain => 20 * Math.log10(gain);

export const msToFrames = (milliseconds, sampleRate) =>
  Math.round((milliseconds * sampleRate) / 1000);

export const framesToMs = (frames, sampleRate) => (frames * 1000) / sampleRate;

export const roundUpToBlock = frames =>
  Math.ceil(frames / BLOCK_FRAMES) * BLOCK_FRAMES;

/** Returns the two gains of a constant-power crossfade at `fraction`, 0 to 1. */
export function getEqualPowerGains(fraction) {
  // sin(π/2 - x) in place of cos(x) is exactly 0 at the end of the range.
  return [1 - fraction, fraction].map(share => Math.sin((share * Math.PI) / 2));
}
