/** Limits `value` to the closed interval; `min` wins if it exceeds `max`. */
export function clamp(value, min, max) {
  'worklet';
  return Math.max(min, Math.min(max, value));
}
