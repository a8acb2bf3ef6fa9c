import {useEffect, useMemo} from 'react';
import {getTimelineDurationMs} from '../../audio/playback/trackTiming';
import {getLoopRegion} from '../../utils/mixer/loop';
import {useProjectPlayer} from '../useProjectPlayer';

/** Adds the loop, speed and pitch, which apply only in the Mixer, to the project's player. */
export function useMixerPlayback(project, tracks) {
  const {loopOn, loopStartMs, loopEndMs, speed, pitchSemitones} = project;
  const {player, playerState, beatTimesMs} = useProjectPlayer(project, tracks);
  const durationMs = getTimelineDurationMs(tracks, project.sampleRate);
  const loop = useMemo(
    () => (loopOn ? getLoopRegion({loopStartMs, loopEndMs}, durationMs) : null),
    [loopOn, loopStartMs, loopEndMs, durationMs],
  );

  useEffect(() => {
    player.setLoop(loop);
  }, [player, loop]);
  useEffect(() => {
    player.setPractice({speed, pitchSemitones});
  }, [player, speed, pitchSemitones]);

  return {player, playerState, beatTimesMs, durationMs, loop};
}
