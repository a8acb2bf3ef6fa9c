import {formatDuration} from '../format';

const MINUS_SIGN = '−';

// Each tonic is spelled as in the key signature with fewer accidentals.
const TONIC_NAMES = {
  major: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'],
  minor: ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'B♭', 'B'],
};

function formatSign(value, zeroSign = '') {
  if (value === 0) {
    return zeroSign;
  }
  return value > 0 ? '+' : MINUS_SIGN;
}

export const formatVolume = volumeDb =>
  formatSign(volumeDb) + Math.abs(volumeDb).toFixed(1);
export const formatDecibels = volumeDb => `${formatVolume(volumeDb)} dB`;
export const formatPercent = percent => `${percent}%`;
export const formatMilliseconds = durationMs => `${durationMs} ms`;
export const formatBpm = bpm => `${Math.round(bpm)} BPM`;
export const formatSpeed = speed => `${speed.toFixed(2).replace(/0$/, '')}×`;
export const formatSemitones = semitones =>
  formatSign(semitones, '±') + Math.abs(semitones);

export function formatPan(pan) {
  return pan === 0 ? 'Center' : `${Math.abs(pan)} ${pan < 0 ? 'L' : 'R'}`;
}

/** Formats a timeline position with `digitCount` decimals, as in "1:23.6". */
export function formatPosition(timeMs, digitCount = 1) {
  const magnitudeMs = Math.round(Math.abs(timeMs));
  const fractionMs = magnitudeMs % 1000;
  const decimals = String(fractionMs).padStart(3, '0').slice(0, digitCount);
  const sign = timeMs < 0 ? MINUS_SIGN : '';
  return `${sign}${formatDuration(magnitudeMs)}.${decimals}`;
}

export const formatExactPosition = timeMs => formatPosition(timeMs, 3);

/** Names `key` transposed by `semitones`, from -12 to 12. */
export function formatKey({tonic, scale}, semitones = 0) {
  return `${TONIC_NAMES[scale][(tonic + semitones + 12) % 12]} ${scale}`;
}
