import {DEFAULT_EFFECTS} from '../../../src/constants/mix';

/** @typedef {(frame: number) => number} Signal */

export const SAMPLE_RATE = 48000;

/** The gain of each channel at the center of the pan range. */
export const CENTER_GAIN = Math.SQRT1_2;

export const NEUTRAL_SETTINGS = {
  ...DEFAULT_EFFECTS,
  muted: false,
  solo: false,
  volumeDb: 0,
  pan: 0,
};

/** Completes `fields` to an untouched stem. */
export const describeTrack = fields => ({
  ...NEUTRAL_SETTINGS,
  filePath: `${fields.id}.wav`,
  kind: 'stem',
  startOffsetMs: 0,
  trimStartMs: 0,
  trimEndMs: 0,
  ...fields,
});

export const toFrames = seconds => Math.round(seconds * SAMPLE_RATE);

export const createConstant = value => () => value;

export function createSine(frequencyHz, amplitude) {
  // Jest resolves globals slowly, so the per-sample function uses none.
  const {sin, PI} = Math;
  return frame => amplitude * sin((2 * PI * frequencyHz * frame) / SAMPLE_RATE);
}

export const createImpulse = amplitude => frame =>
  frame === 0 ? amplitude : 0;

export const sampleSignal = (signal, frameCount) =>
  new Float32Array(frameCount).map((_, frame) => signal(frame));

/** A sawtooth of 16-bit integers, in which a shift by one frame shows. */
const getRampInteger = frame => ((frame * 7) % 20_001) - 10_000;
export const RAMP = frame => getRampInteger(frame) / 32767;
/** ffmpeg divides by 32768. */
export const getDecodedRamp = frame => getRampInteger(frame) / 32768;
