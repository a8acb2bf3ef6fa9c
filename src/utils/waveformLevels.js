/** About -24 dBFS. A quieter track is not enlarged, so an empty stem looks empty. */
const MIN_FULL_HEIGHT_PEAK = 64;

/**
 * Converts peak bytes, which are square roots of amplitudes, to bar heights from
 * 0 to 1. A stem is much quieter than its song, so heights are relative to the
 * track's own loudest bar.
 *
 * @param {Uint8Array} peaks
 * @param {number} [trackPeak] The loudest bar of the whole track, which keeps a
 *   quiet passage small when it is the only one in `peaks`.
 */
export function convertPeaksToLevels(peaks, trackPeak = 0) {
  const fullHeightPeak = Math.max(MIN_FULL_HEIGHT_PEAK, trackPeak, ...peaks);
  return Array.from(peaks, peak => (peak / fullHeightPeak) ** 2);
}
