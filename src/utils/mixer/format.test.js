import {
  formatExactPosition,
  formatKey,
  formatPan,
  formatPosition,
  formatSemitones,
  formatSpeed,
  formatVolume,
} from './format';

test('signs volumes and semitones', () => {
  expect([-2.5, 0, 6].map(formatVolume)).toEqual(['−2.5', '0.0', '+6.0']);
  expect([-2, 0, 12].map(formatSemitones)).toEqual(['−2', '±0', '+12']);
});

test('names the side of a pan', () => {
  expect([-30, 0, 100].map(formatPan)).toEqual(['30 L', 'Center', '100 R']);
});

test('shows a second decimal of speed only when needed', () => {
  expect([0.75, 1].map(formatSpeed)).toEqual(['0.75×', '1.0×']);
});

test('truncates a position instead of rounding up to the next second', () => {
  expect(formatPosition(3_659_990)).toBe('1:00:59.9');
});

test('shows a position before the start of the song', () => {
  expect(formatExactPosition(-45)).toBe('−0:00.045');
});

test('transposes a key across the octave boundary', () => {
  expect(formatKey({tonic: 0, scale: 'major'}, -2)).toBe('B♭ major');
  expect(formatKey({tonic: 11, scale: 'minor'}, 2)).toBe('C♯ minor');
});
