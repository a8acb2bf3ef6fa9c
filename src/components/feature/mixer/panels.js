/** The Mixer's sheets and dialogs. At most one is open. */
export const Panel = {
  Effects: 'effects',
  TrackMenu: 'trackMenu',
  Rename: 'rename',
  TakeTiming: 'takeTiming',
  Loop: 'loop',
  Metronome: 'metronome',
  Practice: 'practice',
};
