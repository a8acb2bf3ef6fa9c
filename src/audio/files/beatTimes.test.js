import {createFileSystem} from '../../../dev/services/node/fileSystem';
import {readBeatTimes, writeBeatTimes} from './beatTimes';

let fileSystem;

beforeEach(() => {
  fileSystem = createFileSystem();
});

afterEach(() => fileSystem.dispose());

test('reads back the beat times of a project', async () => {
  await writeBeatTimes(fileSystem, 'a', [0, 500]);
  expect(await readBeatTimes(fileSystem, 'a')).toEqual([0, 500]);
});

test('returns null for a project without beat times', async () => {
  expect(await readBeatTimes(fileSystem, 'a')).toBeNull();
});

test('keeps the previous beat times when a write fails', async () => {
  await writeBeatTimes(fileSystem, 'a', [0, 500]);
  fileSystem.simulateFreeBytes(0);
  await expect(writeBeatTimes(fileSystem, 'a', [1])).rejects.toThrow('ENOSPC');
  expect(await readBeatTimes(fileSystem, 'a')).toEqual([0, 500]);
});
