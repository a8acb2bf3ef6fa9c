import assert from 'node:assert/strict';
import {test} from 'node:test';
import {trackBeats} from '../../src/analysis/beats.js';
import {STEPS_PER_SECOND} from '../../src/analysis/onsets.js';
import {assertBeatTimes, createBeatTimesMs} from './beatTimes.js';

const NO_BEATS = {bpm: null, beatTimesMs: null};

const getStep = timeMs => Math.round((timeMs * STEPS_PER_SECOND) / 1000);

function createOnsets(timesMs, durationMs = timesMs.at(-1) + 1000) {
  const strengths = new Float32Array(getStep(durationMs));
  for (const timeMs of timesMs) {
    strengths[getStep(timeMs)] = 1;
  }
  return strengths;
}

for (const expectedBpm of [56, 83.5, 120, 147.3, 174]) {
  test(`measures a steady tempo of ${expectedBpm} BPM`, () => {
    const timesMs = createBeatTimesMs({bpm: expectedBpm, endMs: 60_000});

    assert.equal(trackBeats(createOnsets(timesMs)).bpm, expectedBpm);
  });
}

test('follows a tempo that drifts by 20%', () => {
  const timesMs = createBeatTimesMs({bpm: 100, endBpm: 120, endMs: 120_000});

  assertBeatTimes(trackBeats(createOnsets(timesMs)).beatTimesMs, timesMs);
});

test('prefers strong beats to weaker off-beats', () => {
  const timesMs = createBeatTimesMs({bpm: 120, endMs: 30_000});
  const onsets = createOnsets(timesMs);
  for (const timeMs of timesMs) {
    onsets[getStep(timeMs - 250)] = 0.6;
  }

  assertBeatTimes(trackBeats(onsets).beatTimesMs, timesMs);
});

test('continues through a rest of two bars', () => {
  const timesMs = createBeatTimesMs({bpm: 120, endMs: 60_000});
  const onsets = createOnsets(timesMs.toSpliced(60, 8));

  assertBeatTimes(trackBeats(onsets).beatTimesMs, timesMs);
});

test('has no beats in leading and trailing silence', () => {
  const timesMs = createBeatTimesMs({bpm: 110, startMs: 15_000, endMs: 45_000});
  const onsets = createOnsets(timesMs, 60_000);

  assertBeatTimes(trackBeats(onsets).beatTimesMs, timesMs);
});

test('tracks each song of a set and reports the main tempo', () => {
  const timesMs = [
    ...createBeatTimesMs({bpm: 140, endMs: 60_000}),
    ...createBeatTimesMs({bpm: 96, startMs: 90_000, endMs: 240_000}),
  ];

  const {bpm, beatTimesMs} = trackBeats(createOnsets(timesMs));

  assertBeatTimes(beatTimesMs, timesMs);
  assert.equal(bpm, 96);
});

test('stays on the beat for two hours', () => {
  const timesMs = createBeatTimesMs({bpm: 118, endBpm: 124, endMs: 7_200_000});

  assertBeatTimes(trackBeats(createOnsets(timesMs)).beatTimesMs, timesMs);
});

test('finds no tempo in irregular onsets', () => {
  const timesMs = Array.from(
    {length: 150},
    (_, index) => 1000 + 400 * index + 400 * Math.sin(index ** 2),
  );

  assert.deepEqual(trackBeats(createOnsets(timesMs)), NO_BEATS);
});

test('finds no tempo in a single bar', () => {
  assert.deepEqual(trackBeats(createOnsets([500, 1000, 1500, 2000])), NO_BEATS);
});
