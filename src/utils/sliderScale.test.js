import {createSliderScale} from './sliderScale';

const linearScale = createSliderScale({min: 0.5, max: 1.5, step: 0.05});
const taperedScale = createSliderScale({
  min: 0,
  max: 1000,
  taper: [{value: 100, ratio: 0.5}],
});

test('rounds a position to the step, without floating-point residue', () => {
  expect(linearScale.toValue(0.36)).toBe(0.85);
});

test('limits a position past either end to the range', () => {
  expect([-1, 2].map(linearScale.toValue)).toEqual([0.5, 1.5]);
});

test('interpolates on each side of a taper breakpoint', () => {
  expect([50, 100, 550].map(taperedScale.toRatio)).toEqual([0.25, 0.5, 0.75]);
  expect([0.25, 0.5, 0.75].map(taperedScale.toValue)).toEqual([50, 100, 550]);
});

test('stops incrementing at the end of the range', () => {
  expect(linearScale.incrementValue(1.45, 1)).toBe(1.5);
  expect(linearScale.incrementValue(1.5, 1)).toBe(1.5);
});

test('never returns negative zero', () => {
  expect(createSliderScale({min: -100, max: 100}).toValue(0.499)).toBe(0);
});
