import {decodeSamples} from '../../../dev/testing/audioFiles';
import {encodePcm} from './encodePcm';

test('samples are interleaved and rounded to the nearest integer', () => {
  const left = Float32Array.of(1, 1.4 / 32767, -1.4 / 32767);
  const right = Float32Array.of(-1, 1.6 / 32767, -1.6 / 32767);

  expect(decodeSamples(encodePcm([left, right]))).toEqual([
    32767, -32767, 1, 2, -1, -2,
  ]);
});
