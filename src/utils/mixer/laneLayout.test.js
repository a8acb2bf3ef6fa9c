import {getLaneLayout} from './laneLayout';

const FIVE_STEMS = {
  laneCount: 5,
  maxNameLength: 6,
  width: 358,
  height: 460,
  fontScale: 1,
};

test('the volume readout has its own column on a standard phone', () => {
  expect(getLaneLayout(FIVE_STEMS).readoutWidth).toBeGreaterThan(0);
});

test.each([{width: 288}, {fontScale: 1.3}, {maxNameLength: 12}])(
  'the readout gives its column to the fader at %j',
  options => {
    expect(getLaneLayout({...FIVE_STEMS, ...options}).readoutWidth).toBe(0);
  },
);

test('the longest name leaves a usable fader on the smallest phone', () => {
  const {nameWidth} = getLaneLayout({
    ...FIVE_STEMS,
    width: 288,
    maxNameLength: 80,
    fontScale: 1.3,
  });
  const faderWidth = 288 - 3 * 44 - nameWidth;
  expect(faderWidth).toBeGreaterThan(64);
});

test('the icon gives its room to a long name on the smallest phone', () => {
  const options = {...FIVE_STEMS, width: 288};
  expect(getLaneLayout(options).hasIcon).toBe(true);
  expect(getLaneLayout({...options, maxNameLength: 12}).hasIcon).toBe(false);
});

test('fewer tracks get taller waveforms', () => {
  const [tall, medium, short] = [1, 5, 16].map(
    laneCount => getLaneLayout({...FIVE_STEMS, laneCount}).waveformHeight,
  );
  expect(tall).toBeGreaterThan(medium);
  expect(medium).toBeGreaterThan(short);
});
