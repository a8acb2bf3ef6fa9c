import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';

export function countParts({sizeBytes, partSizeBytes}) {
  return Math.ceil(sizeBytes / partSizeBytes);
}

/** @returns {{offset: number, length: number}} In bytes. Parts start at 1. */
export function locatePart({sizeBytes, partSizeBytes}, partNumber) {
  const offset = (partNumber - 1) * partSizeBytes;
  return {offset, length: Math.min(partSizeBytes, sizeBytes - offset)};
}

/**
 * Writes a part into an existing file at its final offset, so that completing
 * an upload copies nothing. The bytes are on disk when this resolves.
 */
export function writePart(path, offset, bytes) {
  const file = createWriteStream(path, {
    flags: 'r+',
    start: offset,
    flush: true,
  });
  return pipeline([bytes], file);
}
