import assert from 'node:assert/strict';
import {test} from 'node:test';
import {planParallelism} from '../../src/separation/parallelism.js';

function planFourCores(memoryBudgetMib, isOptimized = true) {
  return planParallelism({coreCount: 4, memoryBudgetMib, isOptimized});
}

test('runs one process per core when memory allows', () => {
  assert.deepEqual(planFourCores(64_000), {processCount: 4, threadCount: 1});
});

test('trades processes for threads on a smaller budget', () => {
  assert.deepEqual(planFourCores(2765), {processCount: 2, threadCount: 2});
});

test('runs one process on a budget that fits none', () => {
  assert.deepEqual(planFourCores(100), {processCount: 1, threadCount: 4});
});

test('allows more memory for a model that runs unmodified', () => {
  assert.deepEqual(planFourCores(9000, false), {
    processCount: 2,
    threadCount: 2,
  });
});
