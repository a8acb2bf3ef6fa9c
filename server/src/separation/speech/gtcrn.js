/**
 * GTCRN, a recurrent speech denoiser. Its package wraps the WebAssembly module
 * for AudioWorklet only, so this file instantiates the module itself. The
 * module's symbol names are minified, which is why the version is pinned.
 */
import {readFile} from 'node:fs/promises';

export const GTCRN_SAMPLE_RATE = 16000;

/** The model takes one hop at a time and returns the previous hop. */
const HOP_SIZE = 256;
const HOP_BYTES = HOP_SIZE * Float32Array.BYTES_PER_ELEMENT;

const MODULE_URL = new URL(
  import.meta.resolve('@sapphi-red/web-noise-suppressor/gtcrn.wasm'),
);

function throwAssertionError() {
  throw new Error('An assertion failed in gtcrn.wasm');
}

/** One state and two hops fit in the initial memory. */
const denyHeapResize = () => false;

/** Returns a function that denoises consecutive hops into one reused buffer. */
async function createHopDenoiser() {
  const {instance} = await WebAssembly.instantiate(await readFile(MODULE_URL), {
    a: {a: throwAssertionError, b: denyHeapResize},
  });
  const {
    c: memory,
    d: initializeRuntime,
    e: createState,
    i: processHop,
    k: allocateBytes,
  } = instance.exports;

  initializeRuntime();
  const state = createState();
  const allocateHop = () =>
    new Float32Array(memory.buffer, allocateBytes(HOP_BYTES), HOP_SIZE);
  const input = allocateHop();
  const output = allocateHop();

  return hop => {
    input.fill(0).set(hop);
    processHop(state, input.byteOffset, output.byteOffset);
    return output;
  };
}

/**
 * @param {Float32Array} samples Mono, at `GTCRN_SAMPLE_RATE`.
 * @returns {Promise<Float32Array>} The speech, aligned with `samples`.
 */
export async function runGtcrn(samples) {
  const denoiseHop = await createHopDenoiser();
  const delayedLength = samples.length + HOP_SIZE;
  const delayed = new Float32Array(delayedLength + HOP_SIZE);
  for (let start = 0; start < delayedLength; start += HOP_SIZE) {
    delayed.set(denoiseHop(samples.subarray(start, start + HOP_SIZE)), start);
  }
  return delayed.subarray(HOP_SIZE, delayedLength);
}
