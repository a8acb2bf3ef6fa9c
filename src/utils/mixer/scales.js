import {
  BPM_RANGE,
  DELAY_FEEDBACK_RANGE,
  DELAY_RANGE_MS,
  PAN_RANGE,
  PERCENT_RANGE,
  PITCH_RANGE_SEMITONES,
  SPEED_RANGE,
  VOLUME_RANGE_DB,
} from '../../constants/mix';
import {createSliderScale} from '../sliderScale';

/** An audio taper: half of the travel covers the 12 dB around unity gain. */
export const VOLUME_SCALE = createSliderScale({
  ...VOLUME_RANGE_DB,
  step: 0.5,
  increment: 1,
  taper: [
    {value: -36, ratio: 0.1},
    {value: -18, ratio: 0.25},
    {value: -6, ratio: 0.5},
  ],
});

/** Most of the travel covers the times below 600 ms, which are used most. */
export const DELAY_TIME_SCALE = createSliderScale({
  ...DELAY_RANGE_MS,
  increment: 20,
  taper: [{value: 600, ratio: 0.7}],
});

export const PAN_SCALE = createSliderScale({...PAN_RANGE, increment: 10});
export const PERCENT_SCALE = createSliderScale({
  ...PERCENT_RANGE,
  increment: 5,
});
export const DELAY_FEEDBACK_SCALE = createSliderScale({
  ...DELAY_FEEDBACK_RANGE,
  increment: 5,
});
export const BPM_SCALE = createSliderScale(BPM_RANGE);
export const SPEED_SCALE = createSliderScale({...SPEED_RANGE, step: 0.05});
export const PITCH_SCALE = createSliderScale(PITCH_RANGE_SEMITONES);
