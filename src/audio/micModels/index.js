import {MIC_PROFILES} from '../../../assets/microphones';
import {getBiquadGainDb} from './biquadResponse';

/**
 * @typedef {object} MicModel
 * @property {string} id Stored in tracks as `micModelId`, so it never changes.
 * @property {string} name
 * @property {string} description
 * @property {string} irFile The profile's file name in assets/microphones.
 */

/** @type {MicModel[]} */
export const MIC_MODELS = [
  {
    id: 'vintage-tube',
    name: 'Vintage Tube',
    description: 'Warm lows, smooth presence',
    irFile: 'vintage-tube.json',
  },
  {
    id: 'broadcast-dynamic',
    name: 'Broadcast',
    description: 'Close, deep radio voice',
    irFile: 'broadcast-dynamic.json',
  },
  {
    id: 'studio-condenser',
    name: 'Studio Classic',
    description: 'Even, with a soft sheen',
    irFile: 'studio-condenser.json',
  },
  {
    id: 'airy-condenser',
    name: 'Modern Air',
    description: 'Bright, open and detailed',
    irFile: 'airy-condenser.json',
  },
  {
    id: 'stage-dynamic',
    name: 'Stage Dynamic',
    description: 'Tight lows, cuts through a band',
    irFile: 'stage-dynamic.json',
  },
  {
    id: 'classic-ribbon',
    name: 'Velvet Ribbon',
    description: 'Full and dark, tames harshness',
    irFile: 'classic-ribbon.json',
  },
  {
    id: 'harmonica-bullet',
    name: 'Blues Bullet',
    description: 'Narrow, lo-fi midrange',
    irFile: 'harmonica-bullet.json',
  },
];

// Loudness is matched on pink noise in the band that voices and guitars occupy.
const LOUDNESS_BAND = {minHz: 80, maxHz: 12000, pointCount: 48};
const CURVE_BAND = {minHz: 50, maxHz: 16000, pointCount: 64};
const CURVE_SAMPLE_RATE = 48000;

function getLogSpacedFrequencies({minHz, maxHz, pointCount}) {
  return Array.from(
    {length: pointCount},
    (_, index) => minHz * (maxHz / minHz) ** (index / (pointCount - 1)),
  );
}

function getCascadeGainDb(filters, frequencyHz, sampleRate) {
  return filters.reduce(
    (sum, filter) => sum + getBiquadGainDb(filter, frequencyHz, sampleRate),
    0,
  );
}

/**
 * Returns a model's filters, and the gain that keeps a track's loudness when
 * they are applied. A null `micModelId` gives a flat response.
 *
 * @returns {{filters: object[], trimDb: number}}
 */
export function getMicProfile(micModelId, sampleRate) {
  const model = MIC_MODELS.find(({id}) => id === micModelId);
  if (!model) {
    return {filters: [], trimDb: 0};
  }
  const {filters} = MIC_PROFILES[model.irFile];
  const totalPower = getLogSpacedFrequencies(LOUDNESS_BAND)
    .map(frequencyHz => getCascadeGainDb(filters, frequencyHz, sampleRate))
    .reduce((sum, gainDb) => sum + 10 ** (gainDb / 10), 0);
  const trimDb = -10 * Math.log10(totalPower / LOUDNESS_BAND.pointCount);
  return {filters, trimDb};
}

/**
 * Returns a model's response at matched loudness, from 50 Hz to 16 kHz in equal
 * steps on a logarithmic axis.
 *
 * @returns {{frequencyHz: number, gainDb: number}[]}
 */
export function getResponseCurve(micModelId) {
  const {filters, trimDb} = getMicProfile(micModelId, CURVE_SAMPLE_RATE);
  return getLogSpacedFrequencies(CURVE_BAND).map(frequencyHz => ({
    frequencyHz,
    gainDb: trimDb + getCascadeGainDb(filters, frequencyHz, CURVE_SAMPLE_RATE),
  }));
}
