import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';

const WAV_HEADER_BYTES = 44;
const ENCODINGS =
  'u8 s8 s16le s16be s24le s24be s32le s32be f32le f32be f64le f64be alaw mulaw';

const rootDirectory = mkdtempSync(join(tmpdir(), 'takeapart-'));
const executablePath = join(rootDirectory, 'convert');

before(() => {
  const flags = '-std=c++20 -O1 -Wall -Wextra -Werror -D_GLIBCXX_ASSERTIONS';
  const sourcePath = join(import.meta.dirname, 'convert.cpp');
  execFileSync('g++', [...flags.split(' '), sourcePath, '-o', executablePath]);
});

after(() => rmSync(rootDirectory, {recursive: true}));

const toSamples = bytes => new Int16Array(Uint8Array.from(bytes).buffer);

const runFfmpeg = (input, options) =>
  execFileSync('ffmpeg', `-v error ${options} -`.split(' '), {input});

function convert(input, options) {
  const directory = mkdtempSync(join(rootDirectory, 'run-'));
  // In the order of the command's arguments.
  const settings = {
    encoding: 'f32le',
    sourceRate: 44_100,
    channelCount: 1,
    outputPath: join(directory, 'track.wav'),
    peaksPath: join(directory, 'peaks'),
    targetRate: 44_100,
    maxSegmentBytes: 2e9,
    blockFrames: 1000,
    ...options,
  };
  const stdout = execFileSync(
    executablePath,
    Object.values(settings).map(String),
    {input, stdio: 'pipe'},
  );
  const names = readdirSync(directory).filter(name => name !== 'peaks');
  const segments = names.map(name => readFileSync(join(directory, name)));
  const data = segments.map(segment => segment.subarray(WAV_HEADER_BYTES));
  return {
    frameCount: Number(stdout),
    names,
    segments,
    samples: toSamples(Buffer.concat(data)),
    peaks: [...readFileSync(settings.peaksPath)],
  };
}

/** One second at 90% of full scale. */
const createSine = (frequency, sampleRate) =>
  Float32Array.from(
    {length: sampleRate},
    (_, frame) =>
      0.9 * Math.sin((2 * Math.PI * frequency * frame) / sampleRate),
  );

const createEverySample = () =>
  Int16Array.from({length: 65_536}, (_, index) => index - 32_768);

/** The largest difference in 16-bit steps, ignoring `margin` at both ends. */
function getMaxError(samples, expected, margin = 0) {
  assert.equal(samples.length, expected.length);
  return Array.from(samples, (sample, i) => Math.abs(sample - expected[i]))
    .slice(margin, samples.length - margin)
    .reduce((maximum, error) => Math.max(maximum, error));
}

test('passes 16-bit stereo at the target rate through unchanged', () => {
  const input = createEverySample();
  const {samples} = convert(input, {encoding: 's16le', channelCount: 2});
  assert.deepEqual(samples, input);
});

for (const encoding of ENCODINGS.split(' ')) {
  test(`decodes ${encoding} as ffmpeg does`, () => {
    const input = runFfmpeg(
      createEverySample(),
      `-f s16le -i - -f ${encoding}`,
    );
    const expected = runFfmpeg(input, `-f ${encoding} -i - -f s16le`);
    assert.deepEqual(convert(input, {encoding}).samples, toSamples(expected));
  });
}

test('clamps floats above full scale and silences non-finite ones', () => {
  const {samples} = convert(Float32Array.of(2, -2, NaN, Infinity));
  assert.deepEqual([...samples], [32_767, -32_768, 0, 0]);
});

for (const [sourceRate, targetRate, frequency] of [
  [48_000, 44_100, 20_000],
  [44_100, 48_000, 20_000],
  [96_000, 44_100, 1000],
  [8000, 48_000, 3400],
  [22_255, 44_100, 440],
]) {
  test(`resamples ${frequency} Hz from ${sourceRate} to ${targetRate} within 3 steps`, () => {
    const input = createSine(frequency, sourceRate);
    const {samples} = convert(input, {sourceRate, targetRate});
    const expected = createSine(frequency, targetRate).map(x => x * 32_768);
    assert.ok(getMaxError(samples, expected, 1000) <= 3);
  });
}

test('removes a tone above the Nyquist frequency of the target', () => {
  const {samples} = convert(createSine(22_500, 48_000), {sourceRate: 48_000});
  assert.ok(getMaxError(samples, new Int16Array(44_100), 1000) <= 1);
});

test('resamples to the same output for any block size', () => {
  const input = createSine(440, 48_000);
  assert.deepEqual(
    convert(input, {sourceRate: 48_000, blockFrames: 7}).samples,
    convert(input, {sourceRate: 48_000, blockFrames: 48_000}).samples,
  );
});

test('resamples an input shorter than its filter', () => {
  const {frameCount} = convert(new Float32Array(3), {sourceRate: 22_050});
  assert.equal(frameCount, 6);
});

for (const [layout, channelCount] of Object.entries({
  '3.0': 3,
  quad: 4,
  '5.0': 5,
  5.1: 6,
  6.1: 7,
  7.1: 8,
})) {
  test(`downmixes ${layout} as ffmpeg does`, () => {
    const input = Int16Array.from(
      {length: 1000 * channelCount},
      (_, index) => 30_000 * Math.sin(index ** 2),
    );
    const options = `-f s16le -ch_layout ${layout} -i - -ac 2 -f s16le`;
    const expected = toSamples(runFfmpeg(input, options));
    const {samples} = convert(input, {encoding: 's16le', channelCount});
    assert.ok(getMaxError(samples, expected) <= 2);
  });
}

test('continues in numbered segments that are whole WAV files', () => {
  const {names, segments} = convert(Int16Array.of(1, 2, 3, 4, 5, 6), {
    encoding: 's16le',
    channelCount: 2,
    maxSegmentBytes: 10,
  });
  const decoded = segments.map(segment => [
    ...toSamples(runFfmpeg(segment, '-f wav -i - -f s16le')),
  ]);
  assert.deepEqual(names, ['track.wav', 'track.wav.1']);
  assert.deepEqual(decoded, [
    [1, 2, 3, 4],
    [5, 6],
  ]);
});

test('writes one square-root peak for each 10 ms, the partial last included', () => {
  const input = new Float32Array(2 * (441 * 2 + 1));
  input[2 * 440 + 1] = -0.25;
  input[2 * 882] = -1;
  assert.deepEqual(convert(input, {channelCount: 2}).peaks, [128, 0, 255]);
});

test('rejects an unknown encoding', () => {
  assert.throws(() => convert('', {encoding: 's40be'}), /Unsupported encoding/);
});

test('reports an output file that cannot be opened', () => {
  const outputPath = join(rootDirectory, 'absent', 'track.wav');
  assert.throws(() => convert('', {outputPath}), /fopen/);
});
