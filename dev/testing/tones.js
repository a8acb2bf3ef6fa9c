/** No frequency is a harmonic of another, so a spectrum shows which stems play. */
export const STEM_FREQUENCIES_HZ = {
  vocals: 440,
  drums: 170,
  bass: 70,
  guitar: 730,
  other: 1130,
  instrumental: 290,
};

/** The tone of a take or an original. */
export const TRACK_FREQUENCY_HZ = 1570;

/** The fixed amplitude of ffmpeg's sine source. */
export const STEM_AMPLITUDE = 1 / 8;
