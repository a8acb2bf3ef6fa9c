export const Routes = {
  Home: 'Home',
  Library: 'Library',
  /** Params: `{file?: {path, name}, source?: 'shared' | 'recording'}` */
  Import: 'Import',
  /** Params: `{projectId}` */
  SeparationProgress: 'SeparationProgress',
  /** Params: `{projectId}` */
  Mixer: 'Mixer',
  /** Params: `{projectId, startMs}` for a take; none for a new recording. */
  Record: 'Record',
  /** Params: `{projectId, trackId?}` */
  Export: 'Export',
  /** Params: `{blockedAction?: 'split' | 'recording'}` */
  Paywall: 'Paywall',
  Settings: 'Settings',
  Help: 'Help',
};
