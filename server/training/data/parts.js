/**
 * Each `compose` function maps a Random and a Part to notes.
 *
 * @typedef {object} Part
 * @property {number} seconds
 * @property {number} key Pitch class of the major scale's tonic.
 * @property {[number, number]} pitchRange MIDI note numbers.
 *
 * @typedef {object} Note
 * @property {number} start In seconds.
 * @property {number} duration In seconds.
 * @property {number} pitch MIDI note number.
 * @property {number} gain
 * @property {number} [bend] Semitones from which the note glides to its pitch.
 * @property {number} [vibrato] Depth in semitones.
 * @property {boolean} [isMuted] Whether the palm damps the string.
 */

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const PENTATONIC_SCALE = [0, 2, 4, 7, 9];
const OPEN_STRING_PITCHES = [40, 45, 50, 55, 59, 64];
const STEPS_PER_BAR = 16;
const MAX_NOTE_SECONDS = 4;

/** Note lengths to draw from, in sixteenths. */
const RHYTHMS = {
  fast: [1, 1, 1, 2],
  even: [2],
  mixed: [1, 2, 2, 3, 4],
  relaxed: [2, 4, 4, 6, 8],
  sustained: [8, 16, 16],
};

function raiseToPitchClass(pitch, pitchClasses) {
  return pitchClasses.includes(pitch % 12)
    ? pitch
    : raiseToPitchClass(pitch + 1, pitchClasses);
}

function drawChord(random, key) {
  const degree = random.drawInteger(0, 5);
  const intervals = random.drawWeighted([
    [6, [0, 2, 4]],
    [3, [0, 2, 4, 6]],
    [1, [0, 3, 4]],
  ]);
  return intervals.map(
    interval => (key + MAJOR_SCALE[(degree + interval) % 7]) % 12,
  );
}

/** Returns timed events over a random tempo and chord progression. */
function drawEvents(random, {seconds, key}, rhythmNames) {
  const stepSeconds = 15 / random.drawUniform(65, 165);
  const lengths = RHYTHMS[random.drawItem(rhythmNames)];
  const restProbability = random.drawItem([0, 0, 0.1, 0.25, 0.5]);
  const legato = random.drawItem([1.05, 1.05, 1, 0.75, 0.45]);
  const events = [];
  for (let bar = 0; bar * STEPS_PER_BAR * stepSeconds < seconds; bar++) {
    const chord = drawChord(random, key);
    const barEnd = (bar + 1) * STEPS_PER_BAR;
    for (let step = bar * STEPS_PER_BAR; step < barEnd;) {
      const length = Math.min(random.drawItem(lengths), barEnd - step);
      events.push({
        start: step * stepSeconds + random.drawUniform(0, 0.015),
        duration: length * stepSeconds * legato * random.drawUniform(0.9, 1),
        gain: random.drawGain(step % 4 === 0 ? -3 : -7, 0),
        secondsToBarEnd: (barEnd - step) * stepSeconds,
        chord,
      });
      step += length;
    }
  }
  return events.filter(
    ({start}) => start < seconds && !random.drawBoolean(restProbability),
  );
}

function voiceOnStrings(chord, fret) {
  return OPEN_STRING_PITCHES.map(pitch =>
    raiseToPitchClass(pitch + fret, chord),
  );
}

function voiceOnKeys(chord, lowestPitch, noteCount) {
  const pitches = [raiseToPitchClass(lowestPitch, chord)];
  while (pitches.length < noteCount) {
    const minInterval = pitches.at(-1) < 52 ? 6 : 2;
    pitches.push(raiseToPitchClass(pitches.at(-1) + minInterval, chord));
  }
  return pitches;
}

function spreadChord(random, event, pitches, gapSeconds) {
  return pitches.map((pitch, index) => ({
    ...event,
    pitch,
    start: event.start + index * gapSeconds * random.drawUniform(0.8, 1.2),
    gain: event.gain * random.drawGain(-5, 0),
  }));
}

export function composeStrumming(random, part) {
  const fret = random.drawItem([0, 0, 2, 3, 5, 7, 9]);
  const lowestString = random.drawInteger(0, 3);
  const stringCount = random.drawInteger(3, 6);
  const gapSeconds = random.drawLogUniform(0.002, 0.016);
  const muteProbability = random.drawItem([0, 0, 0.3]);
  return drawEvents(random, part, Object.keys(RHYTHMS)).flatMap(
    (event, index) => {
      const pitches = voiceOnStrings(event.chord, fret).slice(
        lowestString,
        lowestString + stringCount,
      );
      const stroke = {...event, isMuted: random.drawBoolean(muteProbability)};
      return spreadChord(
        random,
        stroke,
        index % 2 ? pitches.reverse() : pitches,
        gapSeconds,
      );
    },
  );
}

export function composePowerChords(random, part) {
  const lowestPitch = random.drawInteger(38, 50);
  const intervals = random.drawItem([
    [0, 7],
    [0, 7, 12],
    [0, 7, 12],
    [0, 5],
    [0],
  ]);
  const muteProbability = random.drawItem([0, 0, 0.4, 0.8]);
  return drawEvents(random, part, ['fast', 'even', 'mixed', 'relaxed']).flatMap(
    event => {
      const root = random.drawBoolean(0.75)
        ? event.chord[0]
        : random.drawItem(event.chord);
      const pitches = intervals.map(
        interval => raiseToPitchClass(lowestPitch, [root]) + interval,
      );
      const stroke = {
        ...event,
        isMuted: random.drawBoolean(muteProbability),
        bend: random.drawBoolean(0.08) ? -2 : 0,
      };
      return spreadChord(random, stroke, pitches, 0.005);
    },
  );
}

export function composeArpeggio(random, part) {
  const [minPitch, maxPitch] = part.pitchRange;
  const lowestPitch = random.drawInteger(
    minPitch,
    Math.max(minPitch, maxPitch - 26),
  );
  const ringFactor = random.drawItem([1, 3, 6]);
  return drawEvents(random, part, ['fast', 'even', 'even', 'mixed']).map(
    event => ({
      ...event,
      pitch: random.drawItem(voiceOnKeys(event.chord, lowestPitch, 6)),
      duration: Math.min(
        event.duration * ringFactor,
        event.secondsToBarEnd,
        MAX_NOTE_SECONDS,
      ),
    }),
  );
}

export function composeChords(random, part) {
  const [minPitch, maxPitch] = part.pitchRange;
  const lowestPitch = random.drawInteger(minPitch, maxPitch - 18);
  const noteCount = random.drawInteger(2, 5);
  const gapSeconds = random.drawLogUniform(0.0005, 0.008);
  return drawEvents(random, part, [
    ...Object.keys(RHYTHMS),
    'relaxed',
    'sustained',
  ]).flatMap(event => {
    const pitches = voiceOnKeys(
      event.chord,
      lowestPitch + random.drawInteger(0, 3),
      noteCount,
    );
    return spreadChord(random, event, pitches, gapSeconds);
  });
}

export function composeMelody(random, part) {
  const [minPitch, maxPitch] = part.pitchRange;
  const scale = random.drawItem([MAJOR_SCALE, PENTATONIC_SCALE]);
  const harmonyIntervals = random.drawItem([[0], [0], [0], [0, 3], [0, -12]]);
  let position = random.drawInteger(minPitch + 8, maxPitch - 4);
  return drawEvents(random, part, [
    'fast',
    'mixed',
    'mixed',
    'relaxed',
  ]).flatMap(event => {
    position = Math.max(
      minPitch + 4,
      Math.min(maxPitch, position + random.drawInteger(-4, 4)),
    );
    const pitchClasses = scale.map(degree => (part.key + degree) % 12);
    const pitches = harmonyIntervals.map(interval =>
      raiseToPitchClass(position + interval, pitchClasses),
    );
    return spreadChord(random, event, pitches, 0.004);
  });
}

/** A melody with string bends, slides and finger vibrato. */
export function composeLead(random, part) {
  return composeMelody(random, part).map(note => ({
    ...note,
    bend: random.drawBoolean(0.25) ? random.drawItem([-2, -2, -1, 1, 2]) : 0,
    vibrato: random.drawBoolean(0.5) ? random.drawUniform(0.05, 0.45) : 0,
  }));
}

/** A repeated figure of single notes or double stops. */
export function composeRiff(random, part) {
  const lowestPitch = part.pitchRange[0] + random.drawInteger(0, 22);
  const pitchClasses = PENTATONIC_SCALE.map(degree => (part.key + degree) % 12);
  const figure = Array.from({length: random.drawInteger(3, 8)}, () =>
    voiceOnKeys(
      pitchClasses,
      lowestPitch + random.drawInteger(0, 9),
      random.drawItem([1, 1, 2]),
    ),
  );
  return drawEvents(random, part, ['fast', 'even', 'mixed']).flatMap(
    (event, index) =>
      spreadChord(random, event, figure[index % figure.length], 0.004),
  );
}

export function composeTwoHands(random, part) {
  const composeAccompaniment = random.drawItem([
    composeChords,
    composeArpeggio,
  ]);
  return [
    ...composeAccompaniment(random, {...part, pitchRange: [36, 72]}),
    ...composeMelody(random, {...part, pitchRange: [56, 88]}),
  ];
}
