import {readFile} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import Ajv from 'ajv';
import {hashFile} from '../files.js';

export const BUNDLED_MANIFEST_PATH = join(import.meta.dirname, 'htdemucs.json');

const REQUIRED_STEM_TYPES = ['vocals', 'drums', 'bass'];

const TENSOR_NAMES_SCHEMA = {
  type: 'object',
  required: ['waveform', 'spectrogram'],
  additionalProperties: {type: 'string'},
};
const MANIFEST_SCHEMA = {
  type: 'object',
  required: ['path', 'sha256', 'inputs', 'outputs', 'stems'],
  properties: {
    path: {type: 'string'},
    sha256: {type: 'string'},
    inputs: TENSOR_NAMES_SCHEMA,
    outputs: TENSOR_NAMES_SCHEMA,
    stems: {type: 'array', items: {type: 'string'}, uniqueItems: true},
  },
};

/**
 * @typedef {object} Manifest Describes an HTDemucs export.
 * @property {string} path The ONNX file, relative to the manifest when stored.
 * @property {string} sha256
 * @property {{waveform: string, spectrogram: string}} inputs Tensor names.
 * @property {{waveform: string, spectrogram: string}} outputs Tensor names.
 * @property {string[]} stems In the order of the output tensors' stem axis.
 */

function validateManifest(manifest, manifestPath) {
  const ajv = new Ajv();
  if (!ajv.validate(MANIFEST_SCHEMA, manifest)) {
    throw new Error(ajv.errorsText(ajv.errors, {dataVar: manifestPath}));
  }
  if (!REQUIRED_STEM_TYPES.every(type => manifest.stems.includes(type))) {
    throw new Error(
      `${manifestPath} has stems=${manifest.stems}, expected at least ${REQUIRED_STEM_TYPES}`,
    );
  }
}

/** @returns {Promise<Manifest>} With an absolute `path` and a verified hash. */
export async function loadManifest(manifestPath) {
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
  validateManifest(manifest, manifestPath);
  const path = resolve(dirname(manifestPath), manifest.path);
  const sha256 = await hashFile(path);
  if (sha256 !== manifest.sha256) {
    throw new Error(
      `${path} has sha256=${sha256}, expected ${manifest.sha256}`,
    );
  }
  return {...manifest, path};
}
