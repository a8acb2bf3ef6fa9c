export const CHANNEL_COUNT = 2;

/** Bits per second. The rate of music stores, which survives a second encoding. */
export const AAC_BIT_RATE = 256_000;

export const MIME_TYPES = {
  wav: 'audio/wav',
  m4a: 'audio/mp4',
  zip: 'application/zip',
};
