import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clamp} from '../../../utils/clamp';
import {createHorizontalPan, createTap} from '../../../utils/gestures';
import {THUMB_SIZE} from './style';

/**
 * Moves `ratio`, a shared value, on the UI thread. A drag is relative, so
 * grabbing the thumb off-center does not change the value. The callbacks run on
 * the JavaScript thread; `onDrag` and `onRelease` receive the new ratio.
 */
export function useSliderGesture({ratio, travel, onDrag, onRelease, onReset}) {
  const startRatio = useSharedValue(0);
  const isPressed = useSharedValue(false);

  const getDraggedRatio = ({translationX}) => {
    'worklet';
    return clamp(startRatio.get() + translationX / travel, 0, 1);
  };
  const pan = createHorizontalPan()
    .onBegin(() => {
      'worklet';
      isPressed.set(true);
      startRatio.set(ratio.get());
    })
    .onUpdate(event => {
      'worklet';
      ratio.set(getDraggedRatio(event));
      scheduleOnRN(onDrag, ratio.get());
    })
    .onEnd(event => {
      'worklet';
      scheduleOnRN(onRelease, getDraggedRatio(event));
    })
    .onFinalize(() => {
      'worklet';
      isPressed.set(false);
    });

  const doubleTap = createTap(onReset).numberOfTaps(2);
  const trackTap = createTap(({x}) => {
    const offset = x - THUMB_SIZE / 2;
    const isOnThumb = Math.abs(offset - ratio.get() * travel) < THUMB_SIZE;
    if (!isOnThumb) {
      onRelease(offset / travel);
    }
  });

  const gesture = Gesture.Race(pan, Gesture.Exclusive(doubleTap, trackTap));
  return {gesture, isPressed};
}
