import assert from 'node:assert/strict';

/** Returns beat times whose tempo moves linearly from `bpm` to `endBpm`. */
export function createBeatTimesMs({bpm, endBpm = bpm, startMs = 500, endMs}) {
  const timesMs = [];
  for (let timeMs = startMs; timeMs < endMs;) {
    timesMs.push(timeMs);
    const progress = (timeMs - startMs) / (endMs - startMs);
    timeMs += 60_000 / (bpm + progress * (endBpm - bpm));
  }
  return timesMs;
}

export function assertBeatTimes(actualTimesMs, expectedTimesMs) {
  assert.equal(actualTimesMs.length, expectedTimesMs.length);
  expectedTimesMs.forEach((expectedMs, index) => {
    const errorMs = actualTimesMs[index] - expectedMs;
    assert.ok(Math.abs(errorMs) <= 12, `index=${index}, errorMs=${errorMs}`);
  });
}
