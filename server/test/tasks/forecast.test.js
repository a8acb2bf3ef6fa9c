import assert from 'node:assert/strict';
import {test} from 'node:test';
import {forecastQueue} from '../../src/estimates/forecast.js';
import {createWorkClock} from '../../src/tasks/workClock.js';

const RANGE = {kind: 'range', audioType: 'music', audioMs: 60000};
const ASSEMBLY = {kind: 'assembly', audioType: 'music', audioMs: 60000};
// A range takes 10 s, and an assembly 1 s.
const TIMINGS = [
  {...RANGE, workMs: 10000},
  {...ASSEMBLY, workMs: 1000},
];

function createJobTasks(jobId, rangeCount) {
  const pending = {jobId, state: 'pending', progress: 0};
  const ranges = Array.from({length: rangeCount}, (_, index) => ({
    ...RANGE,
    ...pending,
    priority: -index,
  }));
  return [...ranges, {...ASSEMBLY, ...pending}];
}

function getForecast(tasks, {timings = TIMINGS, workerCount = 1} = {}) {
  const capacity = {workerCount, concurrency: 1};
  return Object.fromEntries(forecastQueue({tasks, timings, capacity}));
}

test('a job takes the time of its ranges and its assembly', () => {
  assert.deepEqual(getForecast(createJobTasks('song', 4)), {song: 41000});
});

test('workers share the ranges', () => {
  const forecast = getForecast(createJobTasks('song', 4), {workerCount: 2});

  assert.equal(forecast.song, 21000);
});

test('workers beyond the range count do not help', () => {
  const forecast = getForecast(createJobTasks('song', 2), {workerCount: 8});

  assert.equal(forecast.song, 11000);
});

test('a short job waits only for the running range of a long one', () => {
  const [running, ...pending] = createJobTasks('long', 100).slice(50);
  const tasks = [
    {...running, state: 'running', progress: 0.5},
    ...pending,
    ...createJobTasks('short', 1),
  ];

  assert.deepEqual(getForecast(tasks), {short: 16000, long: 507000});
});

test('timings of short clips do not distort a song', () => {
  const timings = [{...RANGE, audioMs: 200, workMs: 5000}];
  const tasks = createJobTasks('song', 1);

  assert.deepEqual(
    getForecast(tasks, {timings}),
    getForecast(tasks, {timings: []}),
  );
});

test('timings of speech do not distort music', () => {
  const timings = [{...RANGE, audioType: 'speech', workMs: 10}, ...TIMINGS];

  assert.equal(getForecast(createJobTasks('song', 1), {timings}).song, 11000);
});

test('recent timings replace older ones', () => {
  const timings = [...Array(20).fill({...RANGE, workMs: 3000}), ...TIMINGS];

  assert.equal(getForecast(createJobTasks('song', 1), {timings}).song, 4000);
});

test("overlapping tasks divide the worker's time between them", t => {
  let timeMs = 0;
  t.mock.method(performance, 'now', () => timeMs);
  const clock = createWorkClock();

  const stopFirst = clock.startTimer();
  timeMs = 100;
  const stopSecond = clock.startTimer();
  timeMs = 300;

  assert.deepEqual([stopFirst(), stopSecond()], [200, 100]);
});
