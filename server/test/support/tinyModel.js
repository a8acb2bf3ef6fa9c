import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import onnxProto from 'onnx-proto';
import {viewBytes} from '../../src/audio/pcm.js';
import {hashFile} from '../../src/separation/files.js';
import {BIN_COUNT} from '../../src/separation/model/stft.js';
import {
  MODEL_SAMPLE_RATE,
  SEGMENT_FRAME_COUNT,
} from '../../src/separation/segments.js';

const {ModelProto, TensorProto} = onnxProto.onnx;
const {FLOAT} = TensorProto.DataType;

const BIN_WIDTH_HZ = MODEL_SAMPLE_RATE / 2 / BIN_COUNT;
const DEFAULT_BANDS_HZ = {
  drums: [5000, 22050],
  bass: [0, 250],
  other: [2000, 5000],
  vocals: [250, 2000],
};

function createConstant(name, dims, rows) {
  const rawData = viewBytes(Float32Array.from(rows.flat()));
  return {name, dims, dataType: FLOAT, rawData};
}

function createMask([lowHz, highHz]) {
  return Array.from({length: BIN_COUNT}, (_, bin) =>
    Number(bin * BIN_WIDTH_HZ >= lowHz && bin * BIN_WIDTH_HZ < highHz),
  );
}

function encodeModel(masks, gains) {
  const describeTensor = name => ({
    name,
    type: {tensorType: {elemType: FLOAT}},
  });
  const graph = {
    name: 'tiny',
    input: ['mix', 'mixSpectrum'].map(describeTensor),
    output: ['stems', 'stemSpectra'].map(describeTensor),
    initializer: [
      createConstant('masks', [1, masks.length, 1, BIN_COUNT, 1], masks),
      createConstant('gains', [1, gains.length, 1, SEGMENT_FRAME_COUNT], gains),
    ],
    node: [
      {opType: 'Mul', input: ['mixSpectrum', 'masks'], output: ['stemSpectra']},
      {opType: 'Mul', input: ['mix', 'gains'], output: ['stems']},
    ],
  };
  const opsetImport = [{version: 17}];
  return ModelProto.encode({irVersion: 8, opsetImport, graph}).finish();
}

/**
 * Writes a model with HTDemucs's inputs and outputs that gives each stem one
 * frequency band, and returns the path of its manifest.
 *
 * @param {string} directory
 * @param {object} [options]
 * @param {Record<string, [number, number]>} [options.bandsHz] By stem type.
 * @param {(type: string, position: number) => number} [options.getGain] How
 *   much of the unfiltered input a stem also gets, from position 0 to 1 of
 *   each segment.
 */
export async function writeTinyModel(
  directory,
  {bandsHz = DEFAULT_BANDS_HZ, getGain = () => 0} = {},
) {
  const stems = Object.keys(bandsHz);
  const gains = stems.map(type =>
    Array.from({length: SEGMENT_FRAME_COUNT}, (_, frame) =>
      getGain(type, frame / SEGMENT_FRAME_COUNT),
    ),
  );
  const path = join(directory, 'tiny.onnx');
  const masks = Object.values(bandsHz).map(createMask);
  await writeFile(path, encodeModel(masks, gains));

  const manifestPath = join(directory, 'tiny.json');
  const manifest = {
    path: 'tiny.onnx',
    sha256: await hashFile(path),
    inputs: {waveform: 'mix', spectrogram: 'mixSpectrum'},
    outputs: {waveform: 'stems', spectrogram: 'stemSpectra'},
    stems,
  };
  await writeFile(manifestPath, JSON.stringify(manifest));
  return manifestPath;
}
