import {Gesture} from 'react-native-gesture-handler';

// A drag activates sooner horizontally than a list or sheet does vertically.
const ACTIVE_OFFSET_X = [-4, 4];
const FAIL_OFFSET_Y = [-10, 10];
const MAX_TAP_DISTANCE = 8;

// The Babel plugin converts callbacks to worklets only in a chain that starts
// with `Gesture`, so callbacks added to these need their own directive.

export function createHorizontalPan() {
  return Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX(ACTIVE_OFFSET_X)
    .failOffsetY(FAIL_OFFSET_Y);
}

/** A tap whose `onTap(event)` runs on the JavaScript thread. */
export function createTap(onTap) {
  return Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(onTap);
}
