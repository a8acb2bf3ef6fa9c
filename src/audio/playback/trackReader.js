import {openPcmReader} from '../files';
import {
  createSilentBuffer,
  fadeToEdge,
  getChannels,
  writeChannels,
} from '../graph/buffers';
import {msToFrames} from '../graph/units';
import {getTrackSpan} from './trackTiming';

/** Long enough to hide a cut in a waveform, too short to be heard as a fade. */
export const EDGE_FADE_MS = 5;

/** The uncut ends of a stem are not faded, so that stems sum to their source. */
function getFadedEdges(track, {startFrame, endFrame}) {
  const isTake = track.kind === 'recording';
  return [
    ...(isTake || track.trimStartMs > 0 ? [startFrame] : []),
    ...(isTake || track.trimEndMs > 0 ? [endFrame] : []),
  ];
}

/** Reads tracks in timeline coordinates, for playback and export. */
export function createTrackReader({audioEngine, fileSystem}, sampleRate) {
  const fadeFrames = msToFrames(EDGE_FADE_MS, sampleRate);
  const files = new Map();

  /** Rejects if the track's file is missing or unusable. */
  async function openTrack({filePath}) {
    if (!files.has(filePath)) {
      const file = await openPcmReader(fileSystem, filePath);
      // The native engine would play another rate at the wrong speed.
      if (file.sampleRate !== sampleRate) {
        throw new Error(
          `Track sampleRate is ${file.sampleRate}, expected ${sampleRate}`,
        );
      }
      files.set(filePath, file);
    }
    return files.get(filePath);
  }

  /**
   * Resolves with an AudioBuffer of exactly `frameCount` frames from the timeline
   * frame `startFrame`, with the track's offset, trims and fades applied. Frames
   * outside the track are silent.
   */
  async function readRange(track, startFrame, frameCount) {
    const file = await openTrack(track);
    const format = {channelCount: file.channelCount, frameCount, sampleRate};
    const span = getTrackSpan(track, sampleRate);
    const audioStart = Math.max(startFrame, span.startFrame);
    const audioEnd = Math.min(
      startFrame + frameCount,
      span.endFrame,
      span.fileStartFrame + file.frameCount,
    );
    if (audioStart >= audioEnd) {
      return createSilentBuffer(audioEngine, format);
    }

    const pcm = await file.readFrames(
      audioStart - span.fileStartFrame,
      audioEnd - audioStart,
    );
    const audio = await audioEngine.decodePcm(pcm, format);
    for (const edgeFrame of getFadedEdges(track, span)) {
      getChannels(audio).forEach(samples =>
        fadeToEdge(samples, edgeFrame - audioStart, fadeFrames),
      );
    }
    if (audio.length === frameCount) {
      return audio;
    }
    const padded = createSilentBuffer(audioEngine, format);
    writeChannels(padded, getChannels(audio), audioStart - startFrame);
    return padded;
  }

  return {openTrack, readRange};
}
