import {
  cropCanvasToFile,
  getCanvasTransform,
  needsRedraw,
  planCanvas,
} from './canvas';

const TWO_HOURS_MS = 7_200_000;
const WIDTH = 400;

const planRange = (startMs, endMs, durationMs = TWO_HOURS_MS) =>
  planCanvas({
    viewport: {startMs, endMs},
    durationMs,
    width: WIDTH,
    barPitch: 4,
  });

test.each([200, 180_000, TWO_HOURS_MS])(
  'a whole timeline of %d ms takes one screen of bars',
  durationMs => {
    expect(planRange(0, durationMs, durationMs).barCount).toBe(100);
  },
);

test('a zoomed canvas extends half a screen past each edge', () => {
  expect(planRange(60_000, 70_000)).toEqual({
    startMs: 55_000,
    endMs: 75_000,
    barCount: 200,
    width: 800,
  });
});

test('bars stay on the same time grid during a scroll', () => {
  expect(planRange(60_030, 70_030)).toMatchObject({
    startMs: 55_000,
    endMs: 75_100,
  });
});

test('a take gets only the bars that its file covers, in file time', () => {
  const take = {startOffsetMs: 50_000, durationMs: 8000};
  expect(cropCanvasToFile(planRange(60_000, 70_000), take)).toEqual({
    startMs: 5000,
    endMs: 8000,
    barCount: 30,
    width: 120,
  });
});

test('a take shorter than a bar still gets one', () => {
  const take = {startOffsetMs: 0, durationMs: 600};
  expect(cropCanvasToFile(planRange(0, TWO_HOURS_MS), take).barCount).toBe(1);
});

test('the transform magnifies a canvas to a narrower viewport', () => {
  const canvas = planRange(0, 10_000, 10_000);
  expect(
    getCanvasTransform(canvas, 0, {startMs: 0, endMs: 5000}, WIDTH),
  ).toEqual([{translateX: 200}, {scaleX: 2}]);
});

test('a redraw is requested before a scroll reaches the edge of the canvas', () => {
  const planned = {startMs: 0, endMs: 10_000};
  expect(needsRedraw(planned, {startMs: 2000, endMs: 12_000})).toBe(false);
  expect(needsRedraw(planned, {startMs: 3000, endMs: 13_000})).toBe(true);
});
