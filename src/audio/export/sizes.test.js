import {planTestExport} from '../../../dev/testing/audio/planTestExport';
import {describeTrack, toFrames} from '../../../dev/testing/audio/signals';
import {ExportTarget} from './plan';
import {estimateRequiredBytes, exceedsWavLimit} from './sizes';

function planHours(hours, request) {
  const tracks = ['Vocals', 'Bass'].map(name =>
    describeTrack({id: name, name, frameCount: toFrames(hours * 3600)}),
  );
  return planTestExport(tracks, request);
}

test.each([
  [6.2, {}, false],
  [6.3, {}, true],
  [6.3, {sampleRate: 44100}, false],
  [6.3, {format: 'm4a'}, false],
  [6.2, {target: ExportTarget.Stems}, false],
])('exceedsWavLimit for %d hours with %j is %s', (hours, request, expected) => {
  expect(exceedsWavLimit(planHours(hours, request))).toBe(expected);
});

// An hour takes 691 MB as 48 kHz WAV, 635 MB at 44.1 kHz and 115 MB as AAC.
test.each([
  ['a WAV mix', {}, 691],
  ['a resampled M4A', {format: 'm4a', sampleRate: 44100}, 691 + 635 + 115],
  ['two stems and their zip', {target: ExportTarget.Stems}, 4 * 691],
])(
  'the required space covers every file of %s',
  (_, request, expectedMegabytes) => {
    const megabytes = estimateRequiredBytes(planHours(1, request)) / 1e6;

    expect(megabytes).toBeGreaterThan(expectedMegabytes);
    expect(megabytes).toBeLessThan(expectedMegabytes + 25);
  },
);
