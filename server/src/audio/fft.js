import createPffft from '@echogarden/pffft-wasm/simd';

const PFFFT_REAL = 0;
const PFFFT_FORWARD = 0;
const PFFFT_BACKWARD = 1;
const FLOAT_BYTES = Float32Array.BYTES_PER_ELEMENT;

const pffft = await createPffft();
const fftsBySize = new Map();

/**
 * @typedef {object} RealFft A spectrum holds `size` floats: DC, Nyquist, then
 *   the real and imaginary part of each remaining bin. Neither direction is
 *   scaled, so a round trip multiplies by `size`.
 * @property {(samples: Float32Array, spectrum: Float32Array) => void} forward
 * @property {(spectrum: Float32Array, samples: Float32Array) => void} inverse
 */

function createRealFft(size) {
  const setup = pffft._pffft_new_setup(size, PFFFT_REAL);
  const data = pffft._pffft_aligned_malloc(size * FLOAT_BYTES);
  const scratch = pffft._pffft_aligned_malloc(size * FLOAT_BYTES);
  const dataIndex = data / FLOAT_BYTES;

  const createTransform = direction => (input, output) => {
    pffft.HEAPF32.set(input, dataIndex);
    pffft._pffft_transform_ordered(setup, data, data, scratch, direction);
    output.set(pffft.HEAPF32.subarray(dataIndex, dataIndex + size));
  };
  return {
    forward: createTransform(PFFFT_FORWARD),
    inverse: createTransform(PFFFT_BACKWARD),
  };
}

/**
 * Returns the process's transform for `size`. Instances are cached because
 * their WebAssembly memory is not garbage collected.
 *
 * @param {number} size A multiple of 32 with no prime factor above 5.
 * @returns {RealFft}
 */
export function getRealFft(size) {
  if (!fftsBySize.has(size)) {
    fftsBySize.set(size, createRealFft(size));
  }
  return fftsBySize.get(size);
}

/** Returns a periodic Hann window of `size` samples. */
export function createHannWindow(size) {
  return Float32Array.from(
    {length: size},
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / size),
  );
}
