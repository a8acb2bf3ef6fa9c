import * as effects from './effects.js';
import {DEFAULT_FAMILY, FAMILIES} from './families.js';
import {createSampledInstrument, createSoundFontInstrument} from './library.js';
import {playNotes} from './sampler.js';

function drawInstrument(random, family, soundFonts) {
  if (family.programs) {
    return createSoundFontInstrument(
      random,
      random.drawItem(soundFonts),
      random.drawItem(family.programs),
    );
  }
  if (family.sampleSets) {
    return createSampledInstrument(random, random.drawItem(family.sampleSets));
  }
  return family.createInstrument(random);
}

/** @param {[probability: number, effect: Function][]} chain */
function applyChain(random, input, chain) {
  return chain.reduce(
    (audio, [probability, applyEffect]) =>
      random.drawBoolean(probability) ? applyEffect(audio, random) : audio,
    input,
  );
}

function applyProduction(random, family, dry) {
  const drive = random.drawLogUniform(0.1, family.maxDrive);
  const mono = applyChain(random, dry, [
    [
      family.pedalProbability,
      random.drawItem([
        effects.applyWah,
        effects.applyPhaser,
        effects.applyTremolo,
      ]),
    ],
    [
      family.amplifierProbability,
      samples => effects.applyAmplifier(samples, random, drive),
    ],
    [0.8, effects.applyResonances],
    [0.3, effects.applyCompressor],
  ]);
  const stereo = random.drawBoolean(family.rotaryProbability)
    ? effects.applyRotarySpeaker(mono, random)
    : [mono, mono];
  return applyChain(random, stereo, [
    // A spaced pair of microphones.
    [
      0.2,
      channels =>
        channels.map(samples => effects.applyResonances(samples, random)),
    ],
    [0.12, effects.applyChorus],
    [0.15, effects.applyEcho],
    [0.65, effects.applyReverb],
  ]);
}

/**
 * Renders one instrument playing a random part.
 *
 * @param {import('../random.js').Random} random
 * @param {object} options
 * @param {'guitar' | 'other' | 'bleed'} options.label
 * @param {'training' | 'validation'} options.split Validation plays only its
 *   own SoundFonts, so that it shares no instrument with training.
 * @param {string[]} options.soundFonts
 * @param {number} options.seconds
 * @param {number} options.key
 * @returns {Promise<Float32Array[]>} Left and right.
 */
export async function renderPerformance(
  random,
  {label, split, soundFonts, seconds, key},
) {
  const candidates = Object.values(FAMILIES[label])
    .filter(({programs}) => split === 'training' || programs)
    .map(candidate => [candidate.weight, candidate]);
  const family = {...DEFAULT_FAMILY, ...random.drawWeighted(candidates)};
  const instrument = drawInstrument(random, family, soundFonts);
  const composePart = random.drawWeighted(family.composers);
  const notes = composePart(random, {
    seconds,
    key,
    pitchRange: family.pitchRange,
  });
  const dry = await playNotes(random, {instrument, family, notes, seconds});
  return applyProduction(random, family, dry);
}
