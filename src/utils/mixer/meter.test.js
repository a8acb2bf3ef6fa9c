import {advanceMeter, IDLE_METER} from './meter';

const SILENCE = {left: 0, right: 0, isClipping: false};
const clippedMeter = advanceMeter(
  IDLE_METER,
  {left: 2, right: 10 ** (-24 / 20), isClipping: true},
  16,
);

test('rises at once, on a decibel scale', () => {
  expect(clippedMeter.left).toBe(1);
  expect(clippedMeter.right).toBeCloseTo(0.5);
});

test('falls 30 dB a second', () => {
  expect(advanceMeter(clippedMeter, SILENCE, 800).left).toBeCloseTo(0.5);
});

test('holds the clip indicator for a second', () => {
  expect(advanceMeter(clippedMeter, SILENCE, 900).clipHoldMs).toBe(100);
  expect(advanceMeter(clippedMeter, SILENCE, 1100).clipHoldMs).toBe(0);
});
