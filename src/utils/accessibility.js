const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const RESET_ACTION = {name: 'activate', label: 'Reset'};

/** The native props are integers, so `percent` is rounded. */
const getValueProps = percent => ({
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.round(percent),
});

/** Returns the View props of a progress indicator. */
export const getProgressProps = ({label, percent}) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  ...getValueProps(percent),
});

/**
 * Returns the View props of a control that a screen reader adjusts by swiping.
 *
 * @param {object} control
 * @param {string} control.label
 * @param {string} control.valueText
 * @param {number} control.ratio Position within its range, from 0 to 1.
 * @param {(direction: 1 | -1) => void} control.onStep
 * @param {() => void} [control.onReset] Runs on a screen reader's double tap.
 */
export function getAdjustableProps({label, valueText, ratio, onStep, onReset}) {
  const handlers = {
    increment: () => onStep(1),
    decrement: () => onStep(-1),
    activate: onReset,
  };
  return {
    accessible: true,
    // iOS derives no adjustable trait from `role="slider"`.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    ...getValueProps(ratio * 100),
    'aria-valuetext': valueText,
    accessibilityActions: onReset
      ? [...STEP_ACTIONS, RESET_ACTION]
      : STEP_ACTIONS,
    onAccessibilityAction: event => handlers[event.nativeEvent.actionName]?.(),
  };
}
