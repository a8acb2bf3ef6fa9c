import {createWavHeader} from '../../../src/audio/files/wav';
import {readBytes} from './originStorage';

const FORMAT_TAGS = {s: 1, u: 1, f: 3, alaw: 6, mulaw: 7};

function toWavSamples(bytes, encoding, sampleBytes) {
  if (encoding.endsWith('be')) {
    for (let offset = 0; offset < bytes.length; offset += sampleBytes) {
      bytes.subarray(offset, offset + sampleBytes).reverse();
    }
  }
  if (encoding.startsWith('f64')) {
    return Float32Array.from(new Float64Array(bytes.buffer));
  }
  return encoding === 's8' ? bytes.map(byte => byte + 128) : bytes;
}

/**
 * Rewraps raw samples as a WAV file, since a browser reads neither AIFF nor CAF.
 *
 * @param {import('../../../src/audio/files/wav').PcmLayout} pcmLayout
 * @returns {Promise<Blob>}
 */
export async function wrapPcmAsWav(path, pcmLayout) {
  const {encoding, sampleRate, channelCount, dataOffset, frameCount} =
    pcmLayout;
  const [, type, bitDepth = 8] = encoding.match(/^([a-z]+)(\d+)?/);
  const length = frameCount * pcmLayout.bytesPerFrame;
  const bytes = await readBytes(path, dataOffset, length);
  const samples = toWavSamples(bytes, encoding, bitDepth / 8);
  const bytesPerFrame = samples.byteLength / frameCount;

  const header = new DataView(createWavHeader(pcmLayout).buffer);
  header.setUint32(4, header.byteLength - 8 + samples.byteLength, true);
  header.setUint16(20, FORMAT_TAGS[type], true);
  header.setUint32(28, sampleRate * bytesPerFrame, true);
  header.setUint16(32, bytesPerFrame, true);
  header.setUint16(34, (bytesPerFrame / channelCount) * 8, true);
  header.setUint32(40, samples.byteLength, true);
  return new Blob([header, samples]);
}
