import {sizes} from '../../constants/theme';
import {clamp} from '../clamp';

// Widths in points, at the default text size.
const ICON_WIDTH = 26;
const CHARACTER_WIDTH = 8.75;
const NAME_PADDING = 4;
const READOUT_WIDTH = 38;
const BUTTONS_WIDTH = 3 * sizes.touchTarget;
const PREFERRED_FADER_WIDTH = 96;
/** The icon is dropped rather than truncating a name to less than this. */
const MIN_TEXT_WIDTH = 88;
/** The name's largest share of the width that it divides with the fader. */
const MAX_NAME_RATIO = 0.58;

const MIN_WAVEFORM_HEIGHT = 28;
const MAX_WAVEFORM_HEIGHT = 240;
/** The control row, the padding below the waveform and the divider. */
const LANE_CHROME_HEIGHT = sizes.touchTarget + 4;
/** With at most this many tracks, every lane shows its pan row. */
const MAX_ALWAYS_EXPANDED_COUNT = 2;

function getColumnLayout(maxNameLength, width, fontScale) {
  const freeWidth = width - BUTTONS_WIDTH;
  const textWidth = maxNameLength * CHARACTER_WIDTH * fontScale + NAME_PADDING;
  const nameWidth = Math.min(
    ICON_WIDTH + textWidth,
    freeWidth * MAX_NAME_RATIO,
  );
  const readoutWidth = READOUT_WIDTH * fontScale;
  const fitsReadout =
    freeWidth - nameWidth - readoutWidth >= PREFERRED_FADER_WIDTH;
  return {
    nameWidth,
    hasIcon:
      nameWidth >= ICON_WIDTH + Math.min(textWidth, MIN_TEXT_WIDTH * fontScale),
    readoutWidth: fitsReadout ? readoutWidth : 0,
  };
}

function getRowLayout(laneCount, height) {
  const isAlwaysExpanded = laneCount <= MAX_ALWAYS_EXPANDED_COUNT;
  const panRowsHeight = (isAlwaysExpanded ? laneCount : 1) * sizes.touchTarget;
  const laneHeight = Math.floor((height - panRowsHeight) / laneCount);
  const waveformHeight = clamp(
    laneHeight - LANE_CHROME_HEIGHT,
    MIN_WAVEFORM_HEIGHT,
    MAX_WAVEFORM_HEIGHT,
  );
  return {isAlwaysExpanded, waveformHeight};
}

/**
 * Sizes the lanes so that faders line up and waveforms fill the free height.
 * A `readoutWidth` of 0 moves the volume readout below the track name.
 *
 * @param {{laneCount: number, maxNameLength: number, width: number, height: number, fontScale: number}} options
 * @returns {{nameWidth: number, hasIcon: boolean, readoutWidth: number, waveformHeight: number, isAlwaysExpanded: boolean}}
 */
export function getLaneLayout({
  laneCount,
  maxNameLength,
  width,
  height,
  fontScale,
}) {
  return {
    ...getColumnLayout(maxNameLength, width, fontScale),
    ...getRowLayout(laneCount, height),
  };
}
