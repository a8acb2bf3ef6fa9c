import {throwIfAborted} from '../../utils/abort';
import {MAX_SEGMENT_BYTES} from '../files/trackFiles';
import {UnreadableAudioError, UnsupportedCodecError} from './errors';
import {inspectAudio} from './inspectAudio';

/**
 * Converts any readable file to 16-bit WAV, to peaks, or to both. It takes the
 * options of `audioCodec.decodeToWav`. After a failure the caller removes the
 * partial output.
 *
 * @returns {Promise<{channelCount: number, frameCount: number}>}
 * @throws {UnreadableAudioError|UnsupportedCodecError}
 */
export async function decodeAudio(services, options) {
  const {sourcePath, signal} = options;
  const {isDecodable, pcmLayout} = await inspectAudio(services, sourcePath);
  if (!isDecodable) {
    throw new UnsupportedCodecError('The device has no decoder for the codec');
  }
  const result = await services.audioCodec
    .decodeToWav({maxSegmentBytes: MAX_SEGMENT_BYTES, pcmLayout, ...options})
    .catch(cause => {
      throw cause.code === 'decode_failed'
        ? new UnreadableAudioError('Decoding failed', {cause})
        : cause;
    });
  throwIfAborted(signal);
  if (result.frameCount === 0) {
    throw new UnreadableAudioError('Decoding produced no frames');
  }
  return result;
}
