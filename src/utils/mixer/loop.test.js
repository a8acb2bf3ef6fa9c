import {
  createLoop,
  getLoopRegion,
  moveLoopEdge,
  setLoopEdge,
  stepLoopEdge,
} from './loop';

const LOOP = {startMs: 2000, endMs: 4000};
const FREE = {durationMs: 10_000, snapTimesMs: []};
const SNAPPING = {
  durationMs: 10_000,
  snapTimesMs: [1480, 2000, 2510, 3030, 4000],
};

describe('moveLoopEdge', () => {
  test('keeps 250 ms between the edges', () => {
    expect(moveLoopEdge(LOOP, 'startMs', 9000, FREE).startMs).toBe(3750);
    expect(moveLoopEdge(LOOP, 'endMs', 0, FREE).endMs).toBe(2250);
  });

  test('stays on the timeline', () => {
    expect(moveLoopEdge(LOOP, 'startMs', -500, FREE).startMs).toBe(0);
    expect(moveLoopEdge(LOOP, 'endMs', 20_000, FREE).endMs).toBe(10_000);
  });

  test.each([
    [2700, 2510],
    [2800, 3030],
    [1000, 1480],
  ])('snaps %d ms to the beat at %d ms', (timeMs, expected) => {
    expect(moveLoopEdge(LOOP, 'startMs', timeMs, SNAPPING).startMs).toBe(
      expected,
    );
  });

  test('does not snap in a passage without beats', () => {
    expect(moveLoopEdge(LOOP, 'endMs', 8123, SNAPPING).endMs).toBe(8123);
  });
});

describe('stepLoopEdge', () => {
  test('steps to the adjacent beat', () => {
    expect(stepLoopEdge(LOOP, 'startMs', 100, SNAPPING).startMs).toBe(2510);
    expect(stepLoopEdge(LOOP, 'startMs', -100, SNAPPING).startMs).toBe(1480);
  });

  test('steps by stepMs past the last beat', () => {
    expect(stepLoopEdge(LOOP, 'endMs', 100, SNAPPING).endMs).toBe(4100);
  });

  test('steps by stepMs when the adjacent beat is distant', () => {
    const loop = {startMs: 2000, endMs: 9000};
    expect(stepLoopEdge(loop, 'endMs', -100, SNAPPING).endMs).toBe(8900);
  });
});

test('a new loop near the end starts earlier to keep its length', () => {
  expect(createLoop(9900, 2500, FREE)).toEqual({startMs: 7500, endMs: 10_000});
});

test('setting the start past the end moves the end out of the way', () => {
  expect(setLoopEdge(LOOP, 'startMs', 6000, FREE)).toEqual({
    startMs: 6000,
    endMs: 10_000,
  });
});

test('a stored region is cut to a timeline that has shrunk', () => {
  const project = {loopStartMs: 2000, loopEndMs: 4000};
  expect(getLoopRegion(project, 3000)).toEqual({startMs: 2000, endMs: 3000});
  expect(getLoopRegion(project, 2100)).toBeNull();
});
