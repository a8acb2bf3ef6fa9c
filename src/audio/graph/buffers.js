/** @returns {Float32Array[]} Writable views of an AudioBuffer's samples. */
export function getChannels(buffer) {
  return Array.from({length: buffer.numberOfChannels}, (_, channelIndex) =>
    buffer.getChannelData(channelIndex),
  );
}

export function createSilentBuffer(
  audioEngine,
  {channelCount, frameCount, sampleRate},
) {
  return new audioEngine.AudioBuffer({
    numberOfChannels: channelCount,
    length: frameCount,
    sampleRate,
  });
}

export function writeChannels(buffer, channels, startFrame) {
  // The native copyToChannel ignores the bounds of a subarray.
  channels.forEach((samples, channelIndex) =>
    buffer.getChannelData(channelIndex).set(samples, startFrame),
  );
}

/** @param {Float32Array[]} channels */
export function createBuffer(audioEngine, channels, sampleRate) {
  const buffer = createSilentBuffer(audioEngine, {
    channelCount: channels.length,
    frameCount: channels[0].length,
    sampleRate,
  });
  writeChannels(buffer, channels, 0);
  return buffer;
}

/** Ramps `samples` down toward `edgeIndex`, which may lie outside the array. */
export function fadeToEdge(samples, edgeIndex, fadeFrames) {
  const endIndex = Math.min(samples.length, edgeIndex + fadeFrames);
  const startIndex = Math.max(0, edgeIndex - fadeFrames);
  for (let index = startIndex; index < endIndex; index++) {
    samples[index] *= Math.abs(index - edgeIndex) / fadeFrames;
  }
}
