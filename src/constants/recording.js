export const MIN_TAKE_MS = 500;
/** Keeps a new recording under the 2 GiB that Import accepts. */
export const MAX_TAKE_HOURS = 5;
export const MIN_FREE_BYTES_TO_RECORD = 200_000_000;
export const TIMING_OFFSET_RANGE_MS = {min: -500, max: 500};

export const RecordingPhase = {
  Idle: 'idle',
  Armed: 'armed',
  Starting: 'starting',
  CountIn: 'countIn',
  Recording: 'recording',
  Saving: 'saving',
};

/** The phases in which a take has passed the playhead. */
export const CAPTURED_PHASES = [
  RecordingPhase.Recording,
  RecordingPhase.Saving,
];

export const StopReason = {
  Requested: 'requested',
  ScreenClosed: 'screenClosed',
  Interruption: 'interruption',
  RouteChange: 'routeChange',
  LowStorage: 'lowStorage',
  MaxDuration: 'maxDuration',
  Failure: 'failure',
};
