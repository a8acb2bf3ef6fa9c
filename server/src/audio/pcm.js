/** Audio is interleaved stereo unless a parameter is named `channels`. */
export const CHANNEL_COUNT = 2;
export const FLOAT_FRAME_BYTES = CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;
export const INT16_FULL_SCALE = 32768;

/** @param {Float32Array[]} channels Left and right, of equal length. */
export function interleave([left, right]) {
  const samples = new Float32Array(left.length * CHANNEL_COUNT);
  for (let frame = 0; frame < left.length; frame++) {
    samples[frame * CHANNEL_COUNT] = left[frame];
    samples[frame * CHANNEL_COUNT + 1] = right[frame];
  }
  return samples;
}

/** @returns {Float32Array[]} Left and right. */
export function deinterleave(samples) {
  const left = new Float32Array(samples.length / CHANNEL_COUNT);
  const right = new Float32Array(left.length);
  for (let frame = 0; frame < left.length; frame++) {
    left[frame] = samples[frame * CHANNEL_COUNT];
    right[frame] = samples[frame * CHANNEL_COUNT + 1];
  }
  return [left, right];
}

/** @param {Float32Array[]} parts */
export function concatenateSamples(parts) {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const samples = new Float32Array(length);
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Reads a finite stream of blocks into one array. */
export async function collectBlocks(blocks) {
  const parts = [];
  for await (const block of blocks) {
    parts.push(block);
  }
  return concatenateSamples(parts);
}

/** Returns the largest absolute value in `samples`. */
export function measurePeak(samples) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const magnitude = Math.abs(samples[index]);
    if (magnitude > peak) {
      peak = magnitude;
    }
  }
  return peak;
}

/** Returns a byte view of a typed array, without copying. */
export function viewBytes(samples) {
  return Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
}

/**
 * Regroups a stream of 32-bit float PCM into blocks of `blockFrameCount`
 * frames. Only the last block can be shorter.
 *
 * @param {AsyncIterable<ArrayBufferView>} chunks
 * @returns {AsyncGenerator<Float32Array>}
 */
export async function* readFloatBlocks(chunks, blockFrameCount) {
  const blockBytes = blockFrameCount * FLOAT_FRAME_BYTES;
  let block = new Uint8Array(blockBytes);
  let filledBytes = 0;
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.byteLength;) {
      const copiedBytes = viewBytes(chunk).copy(block, filledBytes, offset);
      offset += copiedBytes;
      filledBytes += copiedBytes;
      if (filledBytes === blockBytes) {
        yield new Float32Array(block.buffer);
        block = new Uint8Array(blockBytes);
        filledBytes = 0;
      }
    }
  }
  if (filledBytes > 0) {
    yield new Float32Array(block.buffer.slice(0, filledBytes));
  }
}
