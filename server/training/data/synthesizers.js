// Each function draws a patch and returns an Instrument (see sampler.js).
import {
  addClick,
  applyFilter,
  convertPitchToHz,
  countSamples,
  modulate,
  SAMPLE_RATE,
} from './signal.js';

const MAX_MODE_HZ = 7500;
const DRAWBAR_RATIOS = [0.5, 1.5, 1, 2, 3, 4, 5, 6, 8];

/** Sums exponentially decaying sines. `decayRate` is in nepers per second. */
function renderModes(modes, seconds) {
  const samples = new Float32Array(countSamples(seconds));
  for (const {frequencyHz, gain, decayRate} of modes.filter(
    mode => mode.frequencyHz < MAX_MODE_HZ,
  )) {
    const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const radius = Math.exp(-decayRate / SAMPLE_RATE);
    const feedback = 2 * radius * Math.cos(angle);
    const audibleCount = Math.min(samples.length, countSamples(8 / decayRate));
    let previous = 0;
    let current = gain * Math.sin(angle);
    for (let index = 1; index < audibleCount; index++) {
      samples[index] += current;
      const next = feedback * current - radius * radius * previous;
      previous = current;
      current = next;
    }
  }
  return samples;
}

/** A stiff string with two planes of vibration, over a magnetic pickup. */
export function createElectricString(random) {
  const pluckPosition = random.drawUniform(0.08, 0.22);
  const pickupPosition =
    random.drawItem([0.06, 0.15, 0.25]) * random.drawUniform(0.9, 1.1);
  const stiffness = random.drawLogUniform(1e-5, 1.2e-4);
  const baseDecayRate = random.drawLogUniform(0.4, 2);
  const trebleDecayRate = random.drawLogUniform(0.2, 2);
  const rolloff = random.drawUniform(0.8, 1.4);
  const pickup = {
    frequencyHz: random.drawLogUniform(2000, 5500),
    q: random.drawUniform(0.8, 2.5),
    low: 1,
  };
  return (pitch, seconds) => {
    const fret = Math.max(pitch - 64, random.drawInteger(0, 9));
    const lengthFactor = Math.PI * 2 ** (fret / 12);
    const modes = Array.from({length: 40}, (_, index) => index + 1).flatMap(
      harmonic => {
        const frequencyHz =
          convertPitchToHz(pitch) *
          harmonic *
          Math.sqrt(1 + stiffness * harmonic ** 2);
        const gain =
          (Math.sin(harmonic * pluckPosition * lengthFactor) *
            Math.sin(harmonic * pickupPosition * lengthFactor)) /
          harmonic ** rolloff;
        const decayRate =
          (baseDecayRate + trebleDecayRate * (frequencyHz / 1000) ** 1.5) *
          random.drawUniform(0.7, 1.4);
        return [
          {frequencyHz, gain, decayRate: 1.6 * decayRate},
          {
            frequencyHz: frequencyHz * random.drawUniform(0.999, 1.001),
            gain: 0.4 * gain,
            decayRate: 0.7 * decayRate,
          },
        ];
      },
    );
    return {
      pitch,
      samples: applyFilter(
        addClick(renderModes(modes, seconds), random, 0.2),
        pickup,
      ),
    };
  };
}

export function createTonewheelOrgan(random) {
  const gains = DRAWBAR_RATIOS.map((_, index) =>
    random.drawBoolean(index < 3 ? 0.85 : 0.5)
      ? random.drawGain(index < 3 ? -6 : -18, 0)
      : 0.01,
  );
  const percussion = {
    ratio: random.drawItem([2, 3]),
    gain: random.drawItem([0, 0, 1.2]),
    decayRate: random.drawUniform(2, 8),
  };
  const wheels = [
    ...DRAWBAR_RATIOS.map((ratio, index) => ({
      ratio,
      gain: gains[index],
      decayRate: 0,
    })),
    percussion,
  ];
  const clickGain = random.drawUniform(0, 1.5);
  return (pitch, seconds) => {
    const modes = wheels.map(wheel => ({
      ...wheel,
      frequencyHz: wheel.ratio * convertPitchToHz(pitch),
    }));
    return {
      pitch,
      samples: addClick(renderModes(modes, seconds), random, clickGain),
    };
  };
}

/** Adds a sawtooth as the difference of a parabola, which limits aliasing. */
function addSawtooth(samples, {frequencyHz, phase, gain}) {
  const increment = (2 * frequencyHz) / SAMPLE_RATE;
  let ramp = 2 * (phase % 1) - 1;
  for (let index = 0; index < samples.length; index++) {
    const previous = ramp;
    ramp += ramp + increment > 1 ? increment - 2 : increment;
    samples[index] +=
      (gain * (ramp * ramp - previous * previous)) / (2 * increment);
  }
}

export function createSubtractiveSynth(random) {
  const spread = random.drawLogUniform(0.03, 0.25);
  const offsets = random.drawItem([
    [0],
    [-spread, spread],
    [0, 12 + spread],
    [-spread, -spread / 3, 0, spread / 2, spread],
  ]);
  const pulseWidth = random.drawItem([0, 0, 0.5, random.drawUniform(0.1, 0.5)]);
  const attackSeconds = random.drawItem([
    0.003,
    0.003,
    random.drawLogUniform(0.02, 0.5),
  ]);
  const decaySeconds = random.drawItem([
    Infinity,
    random.drawLogUniform(0.1, 1.5),
  ]);
  const sweepOctaves = random.drawUniform(-0.5, 3);
  const sweepSeconds = random.drawLogUniform(0.03, 0.5);
  const filter = {
    frequencyHz: random.drawLogUniform(300, 7000),
    q: random.drawLogUniform(0.6, 4),
    low: 1,
    getSweepOctaves: time => sweepOctaves * Math.exp(-time / sweepSeconds),
  };
  const getGain = time =>
    Math.min(1, time / attackSeconds) * Math.exp(-time / decaySeconds);
  return (pitch, seconds) => {
    const samples = new Float32Array(countSamples(seconds));
    for (const offset of offsets) {
      const frequencyHz = convertPitchToHz(pitch + offset);
      const phase = random.next();
      addSawtooth(samples, {frequencyHz, phase, gain: 1});
      if (pulseWidth > 0) {
        addSawtooth(samples, {
          frequencyHz,
          phase: phase + pulseWidth,
          gain: -1,
        });
      }
    }
    return {pitch, samples: modulate(applyFilter(samples, filter), {getGain})};
  };
}

/** Two-operator frequency modulation: electric pianos, bells and plucks. */
export function createFmSynth(random) {
  const ratio = random.drawItem([1, 1, 1, 2, 3, 3.5, 4, 7]);
  const depth = random.drawLogUniform(0.7, 4) / Math.sqrt(ratio);
  const depthDecay = Math.exp(-random.drawLogUniform(0.5, 10) / SAMPLE_RATE);
  const gainDecay = Math.exp(-random.drawLogUniform(0.4, 6) / SAMPLE_RATE);
  return (pitch, seconds) => {
    const angle = (2 * Math.PI * convertPitchToHz(pitch)) / SAMPLE_RATE;
    let modulation = depth;
    let gain = 1;
    const samples = new Float32Array(countSamples(seconds)).map((_, index) => {
      modulation *= depthDecay;
      gain *= gainDecay;
      return (
        gain *
        Math.sin(angle * index + modulation * Math.sin(ratio * angle * index))
      );
    });
    return {pitch, samples};
  };
}
