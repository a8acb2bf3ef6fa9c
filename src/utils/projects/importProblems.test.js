import {findImportProblem} from './importProblems';

const OVER_LIMIT = {sizeBytes: 2 ** 31 + 1};
const SERVER_ONLY = {isDecodable: false};

function findProblemTitle(audio, conditions) {
  return findImportProblem(
    {durationMs: 180_000, sizeBytes: 6e6, isDecodable: true, ...audio},
    {splitMode: 'full', sampleRate: 44100, freeBytes: 1e10, ...conditions},
  )?.title;
}

test('a file of exactly 2 GiB can be split', () => {
  expect(findProblemTitle({sizeBytes: 2 ** 31})).toBeUndefined();
});

test('a larger file can be kept but not split', () => {
  expect(findProblemTitle(OVER_LIMIT)).toBe('This file is over 2 GB');
  expect(findProblemTitle(OVER_LIMIT, {splitMode: 'none'})).toBeUndefined();
});

test('a file that only the server decodes can be split but not kept', () => {
  expect(findProblemTitle(SERVER_ONLY)).toBeUndefined();
  expect(findProblemTitle(SERVER_ONLY, {splitMode: 'none'})).toBe(
    "This phone can't play this format",
  );
});

test('the space needed follows the decoded size of the stems', () => {
  const freeBytes = 150e6;

  expect(findProblemTitle({}, {freeBytes})).toBe('Not enough space');
  expect(
    findProblemTitle({}, {freeBytes, splitMode: 'vocals'}),
  ).toBeUndefined();
});
