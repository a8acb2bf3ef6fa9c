import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {sizes} from '../../../constants/theme';
import {clamp} from '../../../utils/clamp';
import {createHorizontalPan, createTap} from '../../../utils/gestures';
import {
  convertDistanceToMs,
  convertXToTime,
  scrollViewport,
  zoomViewport,
} from '../../../utils/mixer/viewport';

const GUTTER = sizes.gutter;

/** A tap that moves the playhead and then calls `onTap`. */
export function createSeekTap({viewport, width, seekTo}, onTap) {
  return createTap(({x}) => {
    seekTo(convertXToTime(x, viewport.get(), width));
    onTap?.();
  });
}

/** A drag that carries the playhead and seeks on release, unless it is cancelled. */
export function createScrubPan({viewport, width, scrubMs, seekTo}) {
  const getTimeAt = x => {
    'worklet';
    return convertXToTime(clamp(x, 0, width), viewport.get(), width);
  };
  return createHorizontalPan()
    .onUpdate(({x}) => {
      'worklet';
      scrubMs.set(getTimeAt(x));
    })
    .onEnd(({x}, isSuccess) => {
      'worklet';
      if (isSuccess) {
        scheduleOnRN(seekTo, getTimeAt(x));
      } else {
        scrubMs.set(null);
      }
    });
}

export function createScrollPan({viewport, width, durationMs, setViewport}) {
  return createHorizontalPan()
    .onChange(({changeX}) => {
      'worklet';
      const deltaMs = convertDistanceToMs(-changeX, viewport.get(), width);
      setViewport(scrollViewport(viewport.get(), deltaMs, durationMs), {
        isGestureActive: true,
      });
    })
    .onEnd(() => {
      'worklet';
      setViewport(viewport.get());
    });
}

/** For a view as wide as the screen, which includes the gutters. */
export function createZoomPinch({viewport, width, durationMs, setViewport}) {
  return Gesture.Pinch()
    .onChange(({focalX, scaleChange}) => {
      'worklet';
      const anchorMs = convertXToTime(focalX - GUTTER, viewport.get(), width);
      setViewport(
        zoomViewport(viewport.get(), scaleChange, anchorMs, durationMs),
        {isGestureActive: true},
      );
    })
    .onEnd(() => {
      'worklet';
      setViewport(viewport.get());
    });
}

/**
 * A drag measured in timeline milliseconds.
 *
 * @param {(deltaMs: number) => void} onDrag A worklet.
 * @param {(deltaMs: number) => void} onRelease Runs on the JavaScript thread.
 */
export function createEditPan({viewport, width}, onDrag, onRelease) {
  const getDeltaMs = ({translationX}) => {
    'worklet';
    return convertDistanceToMs(translationX, viewport.get(), width);
  };
  return createHorizontalPan()
    .onUpdate(event => {
      'worklet';
      onDrag(getDeltaMs(event));
    })
    .onEnd(event => {
      'worklet';
      onDrag(getDeltaMs(event));
      scheduleOnRN(onRelease, getDeltaMs(event));
    });
}
