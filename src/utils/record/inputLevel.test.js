import {getInputLevel, METER_FLOOR_DB} from './inputLevel';

const createSilence = blockCount => Array(blockCount).fill(0);

test.each([[[]], [[0]]])('the peaks %j read as the floor', peaks => {
  expect(getInputLevel(peaks).levelDb).toBe(METER_FLOOR_DB);
});

test('the level rises at once', () => {
  expect(getInputLevel([0, 0.5]).levelDb).toBeCloseTo(-6, 1);
});

test('the level falls gradually', () => {
  expect(getInputLevel([0.5, 0, 0]).levelDb).toBeCloseTo(-9, 1);
});

test('clipping is held, then cleared', () => {
  expect(getInputLevel([1, ...createSilence(10)]).isClipping).toBe(true);
  expect(getInputLevel([1, ...createSilence(40)]).isClipping).toBe(false);
});
