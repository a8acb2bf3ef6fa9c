import {clamp} from './clamp';

/**
 * Maps between a slider's value and its thumb position, a ratio from 0 to 1.
 *
 * @typedef {object} SliderScale
 * @property {(value: number) => number} toRatio
 * @property {(ratio: number) => number} toValue Rounded to the scale's step.
 * @property {(value: number, direction: 1 | -1) => number} incrementValue
 */

/** Interpolates linearly between the points (inputs[i], outputs[i]). */
function interpolate(input, inputs, outputs) {
  const bounded = clamp(input, inputs[0], inputs[inputs.length - 1]);
  const end = Math.max(
    1,
    inputs.findIndex(point => point >= bounded),
  );
  const start = end - 1;
  const fraction = (bounded - inputs[start]) / (inputs[end] - inputs[start]);
  return outputs[start] + fraction * (outputs[end] - outputs[start]);
}

/**
 * @param {object} options
 * @param {number} options.min
 * @param {number} options.max
 * @param {number} [options.step] Resolution of a drag.
 * @param {number} [options.increment] Change per button or screen reader action.
 * @param {{value: number, ratio: number}[]} [options.taper] Ascending
 *   breakpoints between `min` and `max`; without them the scale is linear.
 * @returns {SliderScale}
 */
export function createSliderScale({
  min,
  max,
  step = 1,
  increment = step,
  taper = [],
}) {
  const values = [min, ...taper.map(point => point.value), max];
  const ratios = [0, ...taper.map(point => point.ratio), 1];

  function quantizeValue(value) {
    // toFixed removes the floating-point residue of a fractional step, and -0.
    const rounded = Number((Math.round(value / step) * step).toFixed(6));
    return clamp(rounded, min, max);
  }

  return {
    toRatio: value => interpolate(value, values, ratios),
    toValue: ratio => quantizeValue(interpolate(ratio, ratios, values)),
    incrementValue: (value, direction) =>
      quantizeValue(value + direction * increment),
  };
}
