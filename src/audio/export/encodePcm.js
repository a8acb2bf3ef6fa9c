/* global btoa */
// The only per-sample JavaScript of an export. Hermes has no JIT, so each sample
// is visited once, and built-in functions do the rest.

// The inverse of the engine's decoder, so that unprocessed samples come out unchanged.
const FULL_SCALE = 32767;
// Well below the engines' limits on the number of arguments.
const BYTES_PER_CALL = 8192;

function interleaveSamples(left, right) {
  const {round} = Math;
  const frameCount = left.length;
  const pcm = new Int16Array(2 * frameCount);
  for (let frame = 0, index = 0; frame < frameCount; frame++) {
    pcm[index++] = round(left[frame] * FULL_SCALE);
    pcm[index++] = round(right[frame] * FULL_SCALE);
  }
  return pcm;
}

/** Without a JIT, base64-js takes longer than all other work of an export. */
function encodeBase64(bytes) {
  const parts = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const part = bytes.subarray(start, start + BYTES_PER_CALL);
    parts.push(String.fromCharCode.apply(null, part));
  }
  return btoa(parts.join(''));
}

/**
 * @param {Float32Array[]} channels Left and right, within full scale.
 * @returns {string} Base64 of interleaved little-endian 16-bit samples.
 */
export function encodePcm([left, right]) {
  return encodeBase64(new Uint8Array(interleaveSamples(left, right).buffer));
}
