import {formatByteSize} from './format';

/** Added to each estimate. It covers peaks files and leaves room to save the state. */
export const FREE_SPACE_MARGIN_BYTES = 20_000_000;

export class InsufficientSpaceError extends Error {
  name = 'InsufficientSpaceError';

  constructor(requiredBytes, freeBytes) {
    super(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
    this.requiredBytes = requiredBytes;
    this.freeBytes = freeBytes;
  }
}

/** @throws {InsufficientSpaceError} */
export async function checkFreeSpace(fileSystem, requiredBytes) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}

/** @returns {{title: string, message: string}} */
export function describeInsufficientSpace({requiredBytes, freeBytes}) {
  return {
    title: 'Not enough space',
    message: `This needs ${formatByteSize(requiredBytes)}. Free up ${formatByteSize(requiredBytes - freeBytes)} on your phone, then try again.`,
  };
}
