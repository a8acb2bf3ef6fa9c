import {toByteArray} from 'base64-js';

/** @returns {Promise<Uint8Array>} */
export async function readBytes(fileSystem, path, position, length) {
  return toByteArray(await fileSystem.readBase64(path, position, length));
}

export async function readDataView(fileSystem, path, position, length) {
  const bytes = await readBytes(fileSystem, path, position, length);
  return new DataView(bytes.buffer);
}

/** Reads a four-character code such as "RIFF". */
export function getFourCc(view, offset) {
  return String.fromCharCode(...new Uint8Array(view.buffer, offset, 4));
}

export function setFourCc(view, offset, code) {
  [...code].forEach((character, index) =>
    view.setUint8(offset + index, character.charCodeAt(0)),
  );
}
