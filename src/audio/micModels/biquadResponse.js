import {dbToGain, gainToDb} from '../graph/units';

/**
 * Returns the analog prototype of a Web Audio biquad as the coefficients of
 * 1, s and s², where s is normalized to the filter's frequency.
 */
function getPrototype({type, Q, gain = 0}) {
  const amplitude = 10 ** (gain / 40);
  const shelfDamping = Math.sqrt(2 * amplitude);
  switch (type) {
    case 'lowpass':
    case 'highpass':
      return {
        numerator: type === 'lowpass' ? [1, 0, 0] : [0, 0, 1],
        // Web Audio states the Q of these two types in decibels.
        denominator: [1, dbToGain(-Q), 1],
      };
    case 'peaking':
      return {
        numerator: [1, amplitude / Q, 1],
        denominator: [1, 1 / (amplitude * Q), 1],
      };
    case 'lowshelf':
      return {
        numerator: [amplitude ** 2, amplitude * shelfDamping, amplitude],
        denominator: [1, shelfDamping, amplitude],
      };
    case 'highshelf':
      return {
        numerator: [amplitude, amplitude * shelfDamping, amplitude ** 2],
        denominator: [amplitude, shelfDamping, 1],
      };
    default:
      throw new Error(`Unsupported biquad filter type "${type}"`);
  }
}

/** Returns the gain in dB that a BiquadFilterNode applies at `frequencyHz`. */
export function getBiquadGainDb(filter, frequencyHz, sampleRate) {
  // The bilinear transform warps the frequency axis by the tangent.
  const ratio =
    Math.tan((Math.PI * frequencyHz) / sampleRate) /
    Math.tan((Math.PI * filter.frequency) / sampleRate);
  const getMagnitude = ([constant, linear, quadratic]) =>
    Math.hypot(constant - quadratic * ratio ** 2, linear * ratio);
  const {numerator, denominator} = getPrototype(filter);
  return gainToDb(getMagnitude(numerator) / getMagnitude(denominator));
}
