import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

import {unzipSync} from 'fflate';

import {setUpExportFixture} from '../../../dev/testing/audio/exportFixture';
import {planTestExport} from '../../../dev/testing/audio/planTestExport';
import {createConstant} from '../../../dev/testing/audio/signals';
import {InsufficientSpaceError} from '../../utils/freeSpace';
import {toAbsolutePath} from '../files';
import {
  estimateOutputBytes,
  ExportTarget,
  findMissingTrackIds,
  runExport,
} from '.';

const TITLE = 'Llamó ű 曲 🎸 #1%';
const TRACK = {signals: [createConstant(0.25)], seconds: 0.25};
const EVERY_STEP = {
  target: ExportTarget.Stems,
  format: 'm4a',
  sampleRate: 44100,
};

const fixture = setUpExportFixture();

const listCachedFileNames = () =>
  readdirSync(fixture.services.fileSystem.cacheDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(({name}) => name);

test('a mix is named after the project', async () => {
  const file = await fixture.exportTracks([TRACK], {title: TITLE});

  expect(file).toMatchObject({name: `${TITLE}.wav`, mimeType: 'audio/wav'});
  expect(basename(file.path)).toBe(file.name);
});

test.each(['NFC', 'NFD'])(
  'a zip titled in %s has a distinct entry for each track',
  async form => {
    const names = ['Voz é'.normalize('NFC'), 'Voz é'.normalize('NFD'), 'A/B'];

    const {path} = await fixture.exportTracks(
      names.map(name => ({...TRACK, name})),
      {...EVERY_STEP, title: TITLE.normalize(form)},
    );

    expect(basename(path)).toBe(`${TITLE} - Stems.zip`);
    expect(Object.keys(unzipSync(readFileSync(path)))).toEqual([
      `${TITLE} - Voz é.m4a`,
      `${TITLE} - Voz é (2).m4a`,
      `${TITLE} - A B.m4a`,
    ]);
  },
);

test('the estimated size of a WAV file is its size', async () => {
  const plan = planTestExport(await fixture.writeTracks([TRACK]));

  const {path} = await runExport(fixture.services, plan);

  expect(readFileSync(path)).toHaveLength(estimateOutputBytes(plan));
});

test('progress rises to 1 over all steps', async () => {
  const fractions = [];

  await fixture.exportTracks([TRACK, TRACK], {
    ...EVERY_STEP,
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions[0]).toBeLessThan(0.5);
  expect(fractions).toEqual(
    fractions.toSorted((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBeCloseTo(1);
});

test('only the latest export stays in the cache', async () => {
  await fixture.exportTracks([TRACK], {title: 'First'});
  await fixture.exportTracks([TRACK], {...EVERY_STEP, title: 'Second'});

  expect(listCachedFileNames()).toEqual(['Second - Stems.zip']);
});

test('too little space is refused before anything is written', async () => {
  fixture.services.fileSystem.simulateFreeBytes(1_000_000);

  await expect(fixture.exportTracks([TRACK])).rejects.toThrow(
    InsufficientSpaceError,
  );
  expect(listCachedFileNames()).toEqual([]);
});

test.each([
  ['audioEngine', 'decodePcm'],
  ['audioCodec', 'decodeToWav'],
  ['audioCodec', 'encodeToM4a'],
  ['archive', 'zip'],
])('a failure of %s.%s leaves no file', async (serviceName, methodName) => {
  const error = new Error('Simulated failure');
  jest
    .spyOn(fixture.services[serviceName], methodName)
    .mockRejectedValue(error);

  await expect(fixture.exportTracks([TRACK], EVERY_STEP)).rejects.toBe(error);
  expect(listCachedFileNames()).toEqual([]);
});

test('cancelling stops after the current block and leaves no file', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = fixture.exportTracks([{...TRACK, startOffsetMs: 60_000}], {
    onProgress,
    signal: controller.signal,
  });

  await expect(result).rejects.toMatchObject({name: 'AbortError'});
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(listCachedFileNames()).toEqual([]);
});

test('a cancelled export does not remove the one started after it', async () => {
  const plan = planTestExport(await fixture.writeTracks([TRACK]));
  const controller = new AbortController();

  const cancelled = runExport(fixture.services, plan, {
    signal: controller.signal,
  });
  controller.abort();
  await Promise.allSettled([cancelled, runExport(fixture.services, plan)]);

  expect(listCachedFileNames()).toEqual(['Demo.wav']);
});

test('tracks with an absent or corrupt file are reported as missing', async () => {
  const {fileSystem} = fixture.services;
  const tracks = await fixture.writeTracks([TRACK, TRACK, TRACK]);
  const paths = tracks.map(({filePath}) =>
    toAbsolutePath(fileSystem, filePath),
  );
  await fileSystem.remove(paths[0]);
  await fileSystem.writeText(paths[2], 'not audio');

  expect(await findMissingTrackIds(fixture.services, tracks, 48000)).toEqual([
    'track-0',
    'track-2',
  ]);
});
