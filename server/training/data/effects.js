// Each effect draws its own settings from `random` and returns new samples.
import {
  addScaled,
  applyFilter,
  convolve,
  countSamples,
  createOscillator,
  modulate,
  SAMPLE_RATE,
  scaleToRms,
} from './signal.js';

/** Returns exponentially decaying noise with unit energy. */
function createDiffuseResponse(random, decaySeconds) {
  const response = random
    .drawNoise(countSamples(decaySeconds * 0.8))
    .map(
      (value, index) =>
        value * Math.exp((-6.9 * index) / SAMPLE_RATE / decaySeconds),
    );
  return scaleToRms(response, 1 / Math.sqrt(response.length));
}

/** Adds the dense resonances of an instrument's body or a speaker's cabinet. */
export function applyResonances(samples, random) {
  const response = createDiffuseResponse(
    random,
    random.drawLogUniform(0.004, 0.04),
  );
  response[0] += random.drawLogUniform(1, 5);
  return convolve(samples, response);
}

/** Soft-clips with x / sqrt(1 + x^2), averaged over each sample to limit aliasing. */
function applyDistortion(samples, random, drive) {
  const bias = random.drawUniform(0, 0.5);
  const driven = scaleToRms(samples, drive);
  let previous = bias;
  let previousRoot = Math.sqrt(1 + bias * bias);
  const restingOutput = bias / previousRoot;
  for (let index = 0; index < driven.length; index++) {
    const value = driven[index] + bias;
    const root = Math.sqrt(1 + value * value);
    driven[index] = (value + previous) / (root + previousRoot) - restingOutput;
    previous = value;
    previousRoot = root;
  }
  return driven;
}

/** A guitar amplifier: preamp, tone stack, power stage and speaker. */
export function applyAmplifier(samples, random, drive) {
  const emphasized = applyFilter(samples, {
    frequencyHz: random.drawLogUniform(400, 1500),
    low: random.drawGain(-16, 0),
    band: 0.8,
    high: 1,
  });
  const shaped = applyFilter(applyDistortion(emphasized, random, drive), {
    frequencyHz: random.drawLogUniform(400, 1200),
    q: 0.5,
    low: 1,
    band: random.drawGain(-9, 6),
    high: random.drawGain(-3, 8),
  });
  const speakerLimit = {
    frequencyHz: random.drawLogUniform(3000, 6000),
    q: random.drawUniform(0.7, 1.4),
    low: 1,
  };
  const speakerResonance = {
    frequencyHz: random.drawLogUniform(70, 200),
    q: 1.1,
    high: 1,
  };
  return [speakerLimit, speakerLimit, speakerResonance].reduce(
    applyFilter,
    applyDistortion(shaped, random, Math.min(1, drive / 3)),
  );
}

export function applyCompressor(samples, random) {
  const attack = 1 / countSamples(random.drawLogUniform(0.002, 0.03));
  const release = 1 / countSamples(random.drawLogUniform(0.05, 0.4));
  const threshold = random.drawLogUniform(0.2, 1.5);
  let envelope = 1;
  return scaleToRms(samples, 1).map(value => {
    const change = Math.abs(value) - envelope;
    envelope += change * (change > 0 ? attack : release);
    return value / (threshold + envelope);
  });
}

export function applyWah(samples, random) {
  return applyFilter(samples, {
    frequencyHz: random.drawLogUniform(600, 1200),
    q: random.drawUniform(2, 5),
    low: 0.15,
    band: 1,
    getSweepOctaves: createOscillator(random.drawLogUniform(0.7, 4)),
  });
}

export function applyPhaser(samples, random) {
  return applyFilter(samples, {
    frequencyHz: random.drawLogUniform(500, 1500),
    low: 1,
    high: 1,
    getSweepOctaves: createOscillator(random.drawLogUniform(0.2, 3)),
  });
}

export function applyTremolo(samples, random) {
  const oscillator = createOscillator(random.drawUniform(3, 8));
  const depth = random.drawUniform(0.2, 0.7);
  return modulate(samples, {getGain: time => 1 + depth * oscillator(time)});
}

export function applyChorus(channels, random) {
  const rateHz = random.drawLogUniform(0.3, 2);
  const depthSeconds = random.drawUniform(0.0003, 0.0012) / rateHz;
  const wetGain = random.drawUniform(0.3, 1);
  return channels.map((samples, channel) => {
    const oscillator = createOscillator(rateHz, channel * 2);
    const getDelaySeconds = time => 0.012 + depthSeconds * oscillator(time);
    return addScaled(
      samples.slice(),
      modulate(samples, {getDelaySeconds}),
      wetGain,
    );
  });
}

/** A rotary speaker: a treble horn and a bass drum, heard by two microphones. */
export function applyRotarySpeaker(samples, random) {
  const hornRateHz =
    random.drawItem([0.8, 6.7]) * random.drawUniform(0.85, 1.1);
  const microphoneAngle = random.drawItem([0, random.drawUniform(1, Math.PI)]);
  const depth = random.drawUniform(0.2, 0.6);
  const treble = applyFilter(samples, {frequencyHz: 800, high: 1});
  const bass = applyFilter(samples, {frequencyHz: 800, low: 1});
  const paths = [
    {source: treble, rateHz: hornRateHz, gain: 1},
    {source: treble, rateHz: hornRateHz, gain: 0.5},
    {source: bass, rateHz: 0.87 * hornRateHz, gain: 1},
    {source: bass, rateHz: 0.87 * hornRateHz, gain: 0.3},
  ];
  const channels = [0, 1].map(() => new Float32Array(samples.length));
  for (const {source, rateHz, gain} of paths) {
    const phase = random.drawUniform(0, 2 * Math.PI);
    const delaySeconds = random.drawUniform(0.001, 0.004);
    const swingSeconds = random.drawUniform(0.0001, 0.0005);
    channels.forEach((output, channel) => {
      const angle = phase + channel * microphoneAngle;
      const oscillator = createOscillator(rateHz, angle);
      const path = modulate(source, {
        getDelaySeconds: time => delaySeconds - swingSeconds * oscillator(time),
        getGain: time => 1 + depth * oscillator(time),
      });
      addScaled(output, path, gain);
    });
  }
  return channels;
}

export function applyEcho(channels, random) {
  const delaySeconds = random.drawLogUniform(0.08, 0.5);
  const spread = random.drawItem([0, 0, 0.5]);
  const gain = random.drawGain(-18, -6);
  return channels.map((samples, channel) => {
    const getDelaySeconds = () => delaySeconds * (1 + channel * spread);
    return addScaled(
      samples.slice(),
      modulate(samples, {getDelaySeconds}),
      gain,
    );
  });
}

export function applyReverb(channels, random) {
  const decaySeconds = random.drawLogUniform(0.15, 2.5);
  const wetGain = random.drawGain(-22, 0);
  const damping = {frequencyHz: random.drawLogUniform(2000, 8000), low: 1};
  return channels.map(samples => {
    const response = applyFilter(
      createDiffuseResponse(random, decaySeconds),
      damping,
    );
    return addScaled(samples.slice(), convolve(samples, response), wetGain);
  });
}
