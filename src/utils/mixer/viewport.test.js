import {
  convertTimeToX,
  convertXToTime,
  followPlayhead,
  getSpanMs,
  MIN_VIEWPORT_SPAN_MS,
  scrollViewport,
  zoomViewport,
} from './viewport';

const DURATION_MS = 100_000;
const VIEWPORT = {startMs: 20_000, endMs: 40_000};

test('converts between times and positions', () => {
  expect(convertTimeToX(25_000, VIEWPORT, 400)).toBe(100);
  expect(convertXToTime(100, VIEWPORT, 400)).toBe(25_000);
});

test('scrolling stops at both ends of the timeline', () => {
  expect(scrollViewport(VIEWPORT, -1e6, DURATION_MS)).toEqual({
    startMs: 0,
    endMs: 20_000,
  });
  expect(scrollViewport(VIEWPORT, 1e6, DURATION_MS)).toEqual({
    startMs: 80_000,
    endMs: 100_000,
  });
});

describe('zoomViewport', () => {
  test('keeps the anchor at its screen position', () => {
    expect(zoomViewport(VIEWPORT, 2, 25_000, DURATION_MS)).toEqual({
      startMs: 22_500,
      endMs: 32_500,
    });
  });

  test('stops at the whole timeline', () => {
    expect(zoomViewport(VIEWPORT, 0.01, 25_000, DURATION_MS)).toEqual({
      startMs: 0,
      endMs: DURATION_MS,
    });
  });

  test('stops at the minimum span', () => {
    expect(getSpanMs(zoomViewport(VIEWPORT, 1000, 25_000, DURATION_MS))).toBe(
      MIN_VIEWPORT_SPAN_MS,
    );
  });

  test('shows all of a timeline shorter than the minimum span', () => {
    const viewport = {startMs: 0, endMs: 200};
    expect(zoomViewport(viewport, 2, 100, 200)).toEqual(viewport);
  });
});

describe('followPlayhead', () => {
  test('scrolls when playback leaves the viewport', () => {
    expect(followPlayhead(VIEWPORT, 39_990, 40_010, DURATION_MS).startMs).toBe(
      39_010,
    );
  });

  test('scrolls to a seek outside the viewport', () => {
    expect(followPlayhead(VIEWPORT, 70_000, 0, DURATION_MS).startMs).toBe(0);
  });

  test('keeps a viewport that was scrolled away from the playhead', () => {
    expect(followPlayhead(VIEWPORT, 70_000, 70_016, DURATION_MS)).toBe(
      VIEWPORT,
    );
  });
});
