// A stem's "audio" is its type as text, so a test can tell which stem a track
// holds, and no decoder has to run.
import {openPcmReader, writeWavHeader} from '../../src/audio/files';

export const DURATION_MS = 10;
const FORMAT = {sampleRate: 44100, channelCount: 2, frameCount: 441};
const STEM_SIZE_BYTES = FORMAT.frameCount * 4;

export const labelMedia = {
  probeDurationMs: async () => DURATION_MS,
  renderStem: async ({type}) => ({
    flac: Buffer.from(type.padEnd(STEM_SIZE_BYTES)),
  }),
};

export function createLabelCodec(fileSystem) {
  return {
    probe: async () => ({durationMs: DURATION_MS, isDecodable: true}),
    async decodeToWav({sourcePath, outputPath, peaksPath}) {
      const data = await fileSystem.readBase64(sourcePath, 0, STEM_SIZE_BYTES);
      await writeWavHeader(fileSystem, outputPath, FORMAT);
      await fileSystem.appendBase64(outputPath, data);
      await fileSystem.writeText(peaksPath, 'p');
      return FORMAT;
    },
  };
}

export async function readTrackLabel(fileSystem, {filePath}) {
  const reader = await openPcmReader(fileSystem, filePath);
  const data = await reader.readFrames(0, reader.frameCount);
  return Buffer.from(data, 'base64').toString().trim();
}
