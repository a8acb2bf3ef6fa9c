/**
 * The stems of each mode, in display order. The residual is the source minus
 * the estimated stems, so the stems sum to the source, and any further stem
 * that a model separates ends up in it.
 */
export const STEM_TYPES_BY_MODE = {
  full: {estimated: ['vocals', 'drums', 'bass', 'guitar'], residual: 'other'},
  vocals: {estimated: ['vocals'], residual: 'instrumental'},
};
