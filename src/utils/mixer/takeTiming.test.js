import {getClipRange, MIN_CLIP_MS, moveTake, trimTake} from './takeTiming';

const TIMELINE_MS = 20_000;
const TAKE = {
  durationMs: 5000,
  startOffsetMs: 1000,
  trimStartMs: 500,
  trimEndMs: 500,
};

test('moving keeps the trims', () => {
  expect(moveTake(TAKE, -1200.4, TIMELINE_MS)).toEqual({
    ...TAKE,
    startOffsetMs: -200,
  });
});

test('a take cannot be moved off either end of the timeline', () => {
  expect(getClipRange(moveTake(TAKE, -1e6, TIMELINE_MS)).endMs).toBe(
    MIN_CLIP_MS,
  );
  expect(getClipRange(moveTake(TAKE, 1e6, TIMELINE_MS)).startMs).toBe(
    TIMELINE_MS - MIN_CLIP_MS,
  );
});

test('trimming leaves the audio at its position', () => {
  expect(trimTake(TAKE, 'startMs', 300)).toEqual({...TAKE, trimStartMs: 800});
  expect(trimTake(TAKE, 'endMs', -300)).toEqual({...TAKE, trimEndMs: 800});
});

test('an edge extends only to the end of the file', () => {
  expect(trimTake(TAKE, 'startMs', -1e6).trimStartMs).toBe(0);
  expect(trimTake(TAKE, 'endMs', 1e6).trimEndMs).toBe(0);
});

test.each([
  ['startMs', 1e6],
  ['endMs', -1e6],
])('trimming %s leaves the minimum length', (edge, deltaMs) => {
  const {startMs, endMs} = getClipRange(trimTake(TAKE, edge, deltaMs));
  expect(endMs - startMs).toBe(MIN_CLIP_MS);
});
