/** Equalizer profiles by file name. Each filter is a BiquadFilterNode's options. */
export const MIC_PROFILES = {
  'airy-condenser.json': require('./airy-condenser.json'),
  'broadcast-dynamic.json': require('./broadcast-dynamic.json'),
  'classic-ribbon.json': require('./classic-ribbon.json'),
  'harmonica-bullet.json': require('./harmonica-bullet.json'),
  'stage-dynamic.json': require('./stage-dynamic.json'),
  'studio-condenser.json': require('./studio-condenser.json'),
  'vintage-tube.json': require('./vintage-tube.json'),
};
