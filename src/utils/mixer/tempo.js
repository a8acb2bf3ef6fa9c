import {DEFAULT_BPM} from '../../constants/mix';

export const getDetectedBpm = project => project.analysis?.bpm ?? null;

export function followsDetectedTempo(project) {
  return project.bpm === null && getDetectedBpm(project) !== null;
}

/** The metronome's tempo at the original playback speed. */
export function getMetronomeBpm(project) {
  return followsDetectedTempo(project)
    ? getDetectedBpm(project) * project.beatMultiplier
    : (project.bpm ?? DEFAULT_BPM);
}
