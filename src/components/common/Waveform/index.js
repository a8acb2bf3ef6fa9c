import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

const BAR_WIDTH = 2;
export const BAR_PITCH = 3.5;

/** The number of `levels` that fills `width`. */
export function getBarCount(width) {
  return Math.floor(width / BAR_PITCH);
}

function buildBarsPath(levels, width, height) {
  const pitch = width / levels.length;
  return Array.from(levels, (level, index) => {
    const x = (index + 0.5) * pitch;
    // Round caps add BAR_WIDTH to the length, so silence is drawn as a dot.
    const length = Math.max(0.1, level * (height - BAR_WIDTH));
    const top = (height - length) / 2;
    return `M${x.toFixed(1)} ${top.toFixed(1)}v${length.toFixed(1)}`;
  }).join('');
}

/**
 * Bars spread evenly over `width`, drawn as one path.
 *
 * @param {object} props
 * @param {ArrayLike<number>} props.levels One bar each, from 0 to 1.
 * @param {number} props.width
 * @param {number} props.height
 * @param {string} props.color
 */
function Waveform({levels, width, height, color}) {
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={buildBarsPath(levels, width, height)}
        stroke={color}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export default memo(Waveform);
