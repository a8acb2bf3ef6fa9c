import {memo} from 'react';
import Svg, {Line, Polyline} from 'react-native-svg';
import {getResponseCurve} from '../../../audio/micModels';
import {colors} from '../../../constants/theme';

const HEIGHT = 34;
const ZERO_DB_Y = 17;
/** A roll-off deeper than about 8 dB runs off the lower edge. */
const POINTS_PER_DB = 2;

function buildPoints(micModelId, width) {
  const curve = getResponseCurve(micModelId);
  return curve
    .map(({gainDb}, index) => {
      const x = (index / (curve.length - 1)) * width;
      const y = ZERO_DB_Y - gainDb * POINTS_PER_DB;
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

/** A mic model's frequency response, over a dashed line at 0 dB. */
function ResponseCurve({micModelId, width, color}) {
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Line
        x2={width}
        y1={ZERO_DB_Y}
        y2={ZERO_DB_Y}
        stroke={colors.outline}
        strokeDasharray="2 3"
      />
      <Polyline
        points={buildPoints(micModelId, width)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default memo(ResponseCurve);
