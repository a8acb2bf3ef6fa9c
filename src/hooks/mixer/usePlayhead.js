import {useCallback, useEffect, useMemo} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {useAnimationFrames} from '../useAnimationFrames';

/** Mirrors the player's position in a shared value, which a scrub overrides. */
export function usePlayhead(player, isPlaying) {
  const playerPositionMs = useSharedValue(0);
  const scrubMs = useSharedValue(null);
  const positionMs = useDerivedValue(
    () => scrubMs.get() ?? playerPositionMs.get(),
  );

  const syncPosition = useCallback(
    () => playerPositionMs.set(player.getPositionMs()),
    [player, playerPositionMs],
  );
  useAnimationFrames(isPlaying, syncPosition);
  useEffect(() => player.subscribe(syncPosition), [player, syncPosition]);

  return useMemo(
    () => ({
      positionMs,
      scrubMs,
      seekTo(timeMs) {
        player.seek(timeMs);
        syncPosition();
        scrubMs.set(null);
      },
    }),
    [player, positionMs, scrubMs, syncPosition],
  );
}
