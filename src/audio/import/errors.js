/** The file is not audio, is corrupt or is empty. */
export class UnreadableAudioError extends Error {
  name = 'UnreadableAudioError';
}

/** The file is audio that the server can decode and this device cannot. */
export class UnsupportedCodecError extends Error {
  name = 'UnsupportedCodecError';
}
