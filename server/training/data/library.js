import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {SoundBankLoader, SpessaSynthProcessor} from 'spessasynth_core';
import {decodeAudio} from '../../src/audio/decoder.js';
import {collectBlocks, deinterleave} from '../../src/audio/pcm.js';
import {
  addScaled,
  countSamples,
  interpolateSample,
  SAMPLE_RATE,
} from './signal.js';

const NOTE_NAMES = [
  'C',
  'Cs',
  'D',
  'Ds',
  'E',
  'F',
  'Fs',
  'G',
  'Gs',
  'A',
  'As',
  'B',
];
const SYNTH_BLOCK_SIZE = 128;
const DRUM_CHANNEL = 9;
const BANK_SELECT = 0;
/** Holds alternatives such as the twelve-string; absent ones fall back to bank 0. */
const VARIATION_BANK = 8;
/** Stands for the General MIDI drum kit, which has a channel and no program. */
export const DRUM_KIT = -1;

function memoize(load) {
  const cache = new Map();
  return path => {
    if (!cache.has(path)) {
      cache.set(path, load(path));
    }
    return cache.get(path);
  };
}

/** @returns {Promise<Float32Array[]>} Left and right. */
export async function readChannels(path) {
  return deinterleave(
    await collectBlocks(decodeAudio(path, {sampleRate: SAMPLE_RATE})),
  );
}

const loadSample = memoize(readChannels);

const loadSoundFont = memoize(async path => {
  const synth = new SpessaSynthProcessor(SAMPLE_RATE, {
    effectsEnabled: false,
    eventsEnabled: false,
  });
  const bank = SoundBankLoader.fromArrayBuffer(readFileSync(path).buffer);
  synth.soundBankManager.addSoundBank(bank, 'main');
  await synth.ready;
  return synth;
});

/**
 * @param {string} name The middle of a `tonejs-instrument-<name>-mp3` package.
 * @returns {import('./sampler.js').Instrument}
 */
export function createSampledInstrument(random, name) {
  const directory = dirname(
    fileURLToPath(import.meta.resolve(`tonejs-instrument-${name}-mp3`)),
  );
  const files = readdirSync(directory)
    .map(fileName => /^([A-G]s?)(\d)\.mp3$/.exec(fileName))
    .filter(Boolean)
    .map(([fileName, noteName, octave]) => ({
      path: join(directory, fileName),
      pitch: NOTE_NAMES.indexOf(noteName) + 12 * (Number(octave) + 1),
    }));
  const channel = random.drawInteger(0, 1);
  return async pitch => {
    const [nearest] = files.toSorted(
      (a, b) => Math.abs(a.pitch - pitch) - Math.abs(b.pitch - pitch),
    );
    return {
      pitch: nearest.pitch,
      samples: (await loadSample(nearest.path))[channel],
    };
  };
}

/**
 * @param {string} path A General MIDI SoundFont.
 * @param {number} program Zero-based, or DRUM_KIT.
 * @returns {import('./sampler.js').Instrument}
 */
export function createSoundFontInstrument(random, path, program) {
  const bank = random.drawItem([0, 0, VARIATION_BANK]);
  const velocity = random.drawInteger(60, 120);
  const channel = program === DRUM_KIT ? DRUM_CHANNEL : 0;
  return async (pitch, seconds) => {
    const synth = await loadSoundFont(path);
    const [left, right] = [0, 1].map(
      () => new Float32Array(countSamples(seconds)),
    );
    synth.controllerChange(channel, BANK_SELECT, bank);
    synth.programChange(channel, Math.max(0, program));
    synth.noteOn(channel, pitch, velocity);
    for (let start = 0; start < left.length; start += SYNTH_BLOCK_SIZE) {
      synth.process(
        left,
        right,
        start,
        Math.min(SYNTH_BLOCK_SIZE, left.length - start),
      );
    }
    synth.stopAll(true);
    return {pitch, samples: addScaled(left, right, 1)};
  };
}

/** Cuts `seconds` from a recording, resampled by -3 to 5 semitones. */
export function drawExcerpt(random, channels, seconds) {
  const rate = 2 ** (random.drawUniform(-3, 5) / 12);
  const length = countSamples(seconds);
  const start = random.drawUniform(
    0,
    Math.max(0, channels[0].length - rate * length),
  );
  return channels.map(samples =>
    new Float32Array(length).map((_, index) =>
      interpolateSample(samples, start + rate * index),
    ),
  );
}
