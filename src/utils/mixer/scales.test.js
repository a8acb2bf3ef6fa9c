import {VOLUME_SCALE} from './scales';

test('the fader spans -60 to +6 dB with unity gain at three quarters', () => {
  expect([0, 0.75, 1].map(VOLUME_SCALE.toValue)).toEqual([-60, 0, 6]);
});

test('a decibel takes more fader travel near unity gain than near silence', () => {
  const getTravel = volumeDb =>
    VOLUME_SCALE.toRatio(volumeDb + 1) - VOLUME_SCALE.toRatio(volumeDb);
  expect(getTravel(0)).toBeGreaterThan(5 * getTravel(-50));
});
