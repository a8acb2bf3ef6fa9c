import {createSilentBuffer, getChannels, writeChannels} from '../graph/buffers';
import {msToFrames} from '../graph/units';
import {createTrackReader, EDGE_FADE_MS} from './trackReader';

// Playback starts after one chunk a track is read, so a chunk is kept short.
const CHUNK_MS = 1000;

/**
 * Reads the fixed-size chunks that a stream plays. A track that cannot be read is
 * reported and plays as silence, so that the other tracks continue.
 *
 * @param {object} options
 * @param {(trackId: string, isReadable: boolean) => void} options.onTrackStatus
 */
export function createChunkReader({services, sampleRate, onTrackStatus}) {
  const trackReader = createTrackReader(services, sampleRate);
  const chunkFrames = msToFrames(CHUNK_MS, sampleRate);
  const seamFrames = msToFrames(EDGE_FADE_MS, sampleRate);

  const createSilentChunk = channelCount =>
    createSilentBuffer(services.audioEngine, {
      channelCount,
      frameCount: chunkFrames,
      sampleRate,
    });

  /**
   * Blends the loop's last frames into those that precede its start. The waveform
   * then runs into the start without a step, and the attack there stays intact.
   */
  async function blendLoopSeam(buffer, track, range, loop) {
    const seamStart = loop.endFrame - seamFrames;
    const blendStart = Math.max(range.startFrame, seamStart);
    if (blendStart >= range.endFrame) {
      return;
    }
    const leadIn = await trackReader.readRange(
      track,
      blendStart - loop.endFrame + loop.startFrame,
      range.endFrame - blendStart,
    );
    getChannels(leadIn).forEach((leadInSamples, channelIndex) => {
      const samples = buffer
        .getChannelData(channelIndex)
        .subarray(blendStart - range.startFrame);
      leadInSamples.forEach((leadInSample, index) => {
        const weight = (blendStart + index + 1 - seamStart) / seamFrames;
        samples[index] += weight * (leadInSample - samples[index]);
      });
    });
  }

  async function readRange(track, range, loop) {
    const buffer = await trackReader.readRange(
      track,
      range.startFrame,
      range.endFrame - range.startFrame,
    );
    if (loop) {
      await blendLoopSeam(buffer, track, range, loop);
    }
    return buffer;
  }

  async function readTrackChunk(track, timelineMap, streamFrame) {
    const ranges = timelineMap.getRanges(
      streamFrame,
      streamFrame + chunkFrames,
    );
    const parts = await Promise.all(
      ranges.map(range => readRange(track, range, timelineMap.loop)),
    );
    if (parts.length === 1) {
      return parts[0];
    }
    const chunk = createSilentChunk(parts[0].numberOfChannels);
    parts.forEach((part, index) => {
      const offset = ranges[index].streamFrame - streamFrame;
      writeChannels(chunk, getChannels(part), offset);
    });
    return chunk;
  }

  /** Resolves with the result of `operation`, or with null if it rejects. */
  async function reportOutcome(track, operation) {
    const result = await operation.catch(() => null);
    onTrackStatus(track.id, result !== null);
    return result;
  }

  return {
    chunkFrames,

    checkTrack: track => reportOutcome(track, trackReader.openTrack(track)),

    /** Resolves with one AudioBuffer for each of `tracks`. */
    readChunk: (tracks, timelineMap, streamFrame) =>
      Promise.all(
        tracks.map(async track => {
          const reading = readTrackChunk(track, timelineMap, streamFrame);
          const buffer = await reportOutcome(track, reading);
          return buffer ?? createSilentChunk(track.channelCount);
        }),
      ),
  };
}
