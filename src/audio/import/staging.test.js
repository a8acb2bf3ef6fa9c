import {createFileSystem} from '../../../dev/services/node/fileSystem';
import {createToneFile} from '../../../dev/testing/audioFiles';
import {stageFile} from './staging';

let fileSystem;

beforeEach(() => {
  fileSystem = createFileSystem();
});

afterEach(() => fileSystem.dispose());

test.each([
  ['ДЕМО #1 100%.MP3', 'mp3'],
  ['../夜の歌.AIFF', 'aif'],
  ['mislabeled.mp3', 'm4a'],
  ['no extension', 'flac'],
])('stages "%s" under a generated %s name', async (name, extension) => {
  const path = createToneFile(fileSystem, `a.${extension}`);
  expect(await stageFile(fileSystem, {path, name})).toEqual({
    path: expect.stringMatching(`/imports/[0-9a-f-]{36}\\.${extension}$`),
    name,
  });
});

test('stages an MP3 file that is named as another format', async () => {
  const path = createToneFile(fileSystem, 'a.mp3');
  const file = await stageFile(fileSystem, {path, name: 'song.wav'});
  expect(file.path).toMatch(/\.mp3$/);
});
