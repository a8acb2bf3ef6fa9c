import {throwIfAborted} from '../../utils/abort';
import {splitRange} from '../../utils/splitRange';
import {writeWavHeader} from '../files';
import {fadeToEdge} from '../graph/buffers';
import {msToFrames} from '../graph/units';
import {createBlockRenderer} from './blockRenderer';
import {encodePcm} from './encodePcm';
import {CHANNEL_COUNT} from './formats';

// Longer blocks need more memory. Shorter ones repeat more pre-roll and create more
// native contexts, which only garbage collection frees.
export const RENDER_BLOCK_MS = 20_000;
// Encoding blocks the JavaScript thread, so touches are handled between writes.
const FRAMES_PER_WRITE = 65_536;
const TAIL_FADE_MS = 2000;

/**
 * Writes a mixdown as 16-bit stereo WAV at the project's rate. It holds one block
 * in memory, whatever the duration. After a failure the caller removes the file.
 *
 * @param {import('./plan').Mixdown} mixdown
 * @param {{outputPath: string, onProgress: (fraction: number) => void, signal?: AbortSignal}} options
 */
export async function renderWav(
  services,
  mixdown,
  {outputPath, onProgress, signal},
) {
  const {fileSystem} = services;
  const {sampleRate, startFrame, endFrame, isTailCut} = mixdown;
  const frameCount = endFrame - startFrame;
  const fadeFrames = msToFrames(TAIL_FADE_MS, sampleRate);
  const renderBlock = createBlockRenderer(services, mixdown, signal);

  async function appendBlock(blockStart, blockEnd) {
    const channels = await renderBlock(blockStart, blockEnd);
    if (isTailCut) {
      channels.forEach(samples =>
        fadeToEdge(samples, endFrame - blockStart, fadeFrames),
      );
    }
    const writes = splitRange(0, blockEnd - blockStart, FRAMES_PER_WRITE);
    for (const [start, end] of writes) {
      throwIfAborted(signal);
      await fileSystem.appendBase64(
        outputPath,
        encodePcm(channels.map(samples => samples.subarray(start, end))),
      );
    }
  }

  await writeWavHeader(fileSystem, outputPath, {
    sampleRate,
    channelCount: CHANNEL_COUNT,
    frameCount,
  });
  const blockFrames = msToFrames(RENDER_BLOCK_MS, sampleRate);
  for (const [start, end] of splitRange(startFrame, endFrame, blockFrames)) {
    await appendBlock(start, end);
    onProgress((end - startFrame) / frameCount);
  }
}
