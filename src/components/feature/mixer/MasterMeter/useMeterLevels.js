import {useCallback, useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useAnimationFrames} from '../../../../hooks/useAnimationFrames';
import {advanceMeter, IDLE_METER} from '../../../../utils/mixer/meter';

/** Polls the player into `meter`, a shared MeterState. Only `isClipping` is React state. */
export function useMeterLevels(player, isPlaying) {
  const meter = useSharedValue(IDLE_METER);
  // Reading a shared value here would block on the UI thread in every frame.
  const meterRef = useRef(IDLE_METER);
  const [isClipping, setIsClipping] = useState(false);

  const publishMeter = useCallback(
    nextMeter => {
      meterRef.current = nextMeter;
      meter.set(nextMeter);
      setIsClipping(nextMeter.clipHoldMs > 0);
    },
    [meter],
  );

  useAnimationFrames(
    isPlaying,
    useCallback(
      elapsedMs =>
        publishMeter(
          advanceMeter(meterRef.current, player.getMeterLevels(), elapsedMs),
        ),
      [player, publishMeter],
    ),
  );
  useEffect(() => publishMeter(IDLE_METER), [isPlaying, publishMeter]);

  return {meter, isClipping};
}
