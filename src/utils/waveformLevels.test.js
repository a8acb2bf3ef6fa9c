import {convertPeaksToLevels} from './waveformLevels';

test('the loudest bar fills the lane', () => {
  expect(convertPeaksToLevels(Uint8Array.of(0, 50, 100), 80)).toEqual([
    0, 0.25, 1,
  ]);
});

test('a quiet passage stays small beside the rest of its track', () => {
  expect(convertPeaksToLevels(Uint8Array.of(100), 200)).toEqual([0.25]);
});

test('the residue in an empty stem is not enlarged', () => {
  expect(convertPeaksToLevels(Uint8Array.of(8), 8)[0]).toBeLessThan(0.02);
});
