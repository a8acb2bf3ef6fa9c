import {createDecodeError, writeDecodedAudio} from '../decodedAudio';
import {getFile, writeBlob} from './originStorage';
import {wrapPcmAsWav} from './wrapPcmAsWav';

// Web Audio always resamples to its context's rate and never tells the source's.
const DEFAULT_SAMPLE_RATE = 44_100;
// Web Audio's 5.1 downmix can exceed full scale; the phone's is normalised.
const SURROUND_GAIN = 1 / (1 + Math.SQRT2);

async function probe(path) {
  const element = new Audio(URL.createObjectURL(await getFile(path)));
  await new Promise((resolve, reject) => {
    element.onloadedmetadata = resolve;
    element.onerror = () => reject(new Error(element.error.message));
  }).finally(() => URL.revokeObjectURL(element.src));
  return {durationMs: element.duration * 1000, isDecodable: true};
}

function downmixToStereo(buffer) {
  const context = new OfflineAudioContext(2, buffer.length, buffer.sampleRate);
  const source = new AudioBufferSourceNode(context, {buffer});
  const gain = new GainNode(context, {gain: SURROUND_GAIN});
  source.connect(gain).connect(context.destination);
  source.start();
  return context.startRendering();
}

async function decodeFile(options) {
  const {sourcePath, pcmLayout, sampleRate = DEFAULT_SAMPLE_RATE} = options;
  const blob = await (pcmLayout
    ? wrapPcmAsWav(sourcePath, pcmLayout)
    : getFile(sourcePath));
  const buffer = await new OfflineAudioContext(1, 1, sampleRate)
    .decodeAudioData(await blob.arrayBuffer())
    .catch(error => Promise.reject(createDecodeError(error)));
  return buffer.numberOfChannels > 2 ? downmixToStereo(buffer) : buffer;
}

/** Inverts Chromium's scaling, which maps both 32,767 and -32,768 to full scale. */
function quantizeSample(sample) {
  return sample > 0
    ? Math.round(Math.min(sample, 1) * 32_767)
    : Math.round(Math.max(sample, -1) * 32_768);
}

/** @returns {import('../decodedAudio').DecodedAudio} */
function toDecodedAudio(buffer) {
  const channelCount = buffer.numberOfChannels;

  async function readSamples(startFrame, endFrame) {
    const samples = new Int16Array((endFrame - startFrame) * channelCount);
    for (let channel = 0; channel < channelCount; channel++) {
      const data = buffer
        .getChannelData(channel)
        .subarray(startFrame, endFrame);
      for (let frame = 0; frame < data.length; frame++) {
        samples[frame * channelCount + channel] = quantizeSample(data[frame]);
      }
    }
    return samples;
  }

  const {sampleRate, length: frameCount} = buffer;
  return {sampleRate, channelCount, frameCount, readSamples};
}

/** Encodes on the development server: see aacEncoderMiddleware.js. */
async function encodeToM4a(options) {
  const {sourcePath, pcmLayout, outputPath, bitRate, signal} = options;
  const query = new URLSearchParams({...pcmLayout, bitRate});
  const response = await fetch(`/encode-aac?${query}`, {
    method: 'POST',
    body: await getFile(sourcePath),
    signal,
  });
  if (!response.ok) {
    throw new Error(`AAC encoding failed: ${await response.text()}`);
  }
  await writeBlob(outputPath, await response.blob());
  options.onProgress?.(1);
}

/** Unlike the phone's codec, this one holds a whole decoded file in memory. */
export function createAudioCodec(fileSystem) {
  return {
    probe,
    async decodeToWav(options) {
      const audio = toDecodedAudio(await decodeFile(options));
      return writeDecodedAudio(fileSystem, audio, options);
    },
    encodeToM4a,
  };
}
