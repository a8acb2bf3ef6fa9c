import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  analyzeFeatures,
  extractRangeFeatures,
} from '../../src/analysis/index.js';
import {concatenateSamples} from '../../src/audio/pcm.js';
import {planRangeSegments} from '../../src/separation/ranges.js';
import {mergeSpans, MODEL_SAMPLE_RATE} from '../../src/separation/segments.js';
import {applyGain, readSpeech} from '../support/speech.js';
import {assertBeatTimes, createBeatTimesMs} from './beatTimes.js';
import {renderCadence, renderChord} from './chords.js';

const EMPTY_ANALYSIS = {bpm: null, beatTimesMs: null, key: null};
const KEY = {tonic: 2, scale: 'minor'};
const BPM = 104;
const BEAT_TIMES_MS = createBeatTimesMs({bpm: BPM, endMs: 23_500});

/** Renders 24 s with a decaying 150 Hz tone on every beat. */
function renderDrums() {
  const samples = new Float32Array(24 * MODEL_SAMPLE_RATE);
  const hit = renderChord([2.4], 0.2).map(
    (sample, index) => 8 * sample * Math.exp(-index / 1000),
  );
  for (const timeMs of BEAT_TIMES_MS) {
    samples.set(hit, Math.round((timeMs * MODEL_SAMPLE_RATE) / 1000));
  }
  return samples;
}

const drums = renderDrums();
const chords = concatenateSamples(Array(6).fill(renderCadence(KEY)));

/** Analyses mono stems as `rangeCount` overlapping ranges. Absent stems are silent. */
function analyzeStems(monoStems, rangeCount = 1) {
  const [{length}] = Object.values(monoStems);
  const features = Array.from({length: rangeCount}, (_, index) => {
    const segments = planRangeSegments({index, count: rangeCount}, length);
    const {startFrame, frameCount} = mergeSpans(segments);
    const stems = {};
    for (const type of ['vocals', 'drums', 'bass', 'other']) {
      const samples = monoStems[type] ?? new Float32Array(length);
      const channel = samples.subarray(startFrame, startFrame + frameCount);
      stems[type] = [channel, channel];
    }
    return extractRangeFeatures({stems, startFrame});
  });
  return analyzeFeatures(features);
}

test('reports the tempo, beats and key of a song', () => {
  const {bpm, beatTimesMs, key} = analyzeStems({drums, vocals: chords});

  assert.equal(bpm, BPM);
  assertBeatTimes(beatTimesMs, BEAT_TIMES_MS);
  assert.deepEqual(key, KEY);
});

test('finds the beats of a song without drums', () => {
  assertBeatTimes(analyzeStems({bass: drums}).beatTimesMs, BEAT_TIMES_MS);
});

test('does not depend on the number of ranges', () => {
  const stems = {drums, vocals: chords};

  assert.deepEqual(analyzeStems(stems, 3), analyzeStems(stems, 1));
});

test('does not depend on the level', () => {
  const quietStems = {
    drums: applyGain(drums, 0.001),
    vocals: applyGain(chords, 0.001),
  };

  assert.deepEqual(
    analyzeStems(quietStems),
    analyzeStems({drums, vocals: chords}),
  );
});

test('takes no key from the leakage of a drum solo', () => {
  assert.equal(analyzeStems({drums, other: applyGain(chords, 0.01)}).key, null);
});

test('finds no tempo in a sustained chord', () => {
  const other = renderChord([-3, 4, 9, 13], 24);

  assert.equal(analyzeStems({other}).bpm, null);
});

test('finds nothing in speech', async () => {
  assert.deepEqual(analyzeStems({other: await readSpeech()}), EMPTY_ANALYSIS);
});

test('finds nothing in silence', () => {
  assert.deepEqual(analyzeStems({drums: applyGain(drums, 0)}), EMPTY_ANALYSIS);
});

test('finds nothing in a recording shorter than one step', () => {
  assert.deepEqual(
    analyzeStems({other: chords.subarray(0, 100)}),
    EMPTY_ANALYSIS,
  );
});
