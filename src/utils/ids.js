import uuid from 'react-native-uuid';

const UUID_SIZE_BYTES = 16;

/** Returns a UUID from secure random bytes; the library's default is Math.random. */
export function createId() {
  const random = globalThis.crypto.getRandomValues(
    new Uint8Array(UUID_SIZE_BYTES),
  );
  return uuid.v4({random});
}
