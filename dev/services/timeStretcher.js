import {SoundTouch} from 'soundtouch-ts';

import {getChannels} from '../../src/audio/graph/buffers';

// Short segments keep onsets within about 20 ms, like the phone's stretcher.
const SEQUENCE_MS = 40;
const SEEK_WINDOW_MS = 15;
const OVERLAP_MS = 8;

/**
 * Returns a function that takes the consecutive AudioBuffers of a stream and
 * returns the stretched audio that each completes, or null if there is none yet.
 */
export function createTimeStretcher(context, {playbackRate, detune}) {
  const {sampleRate} = context;
  const soundTouch = new SoundTouch(sampleRate);
  soundTouch.tdStretch.setParameters(
    sampleRate,
    SEQUENCE_MS,
    SEEK_WINDOW_MS,
    OVERLAP_MS,
  );
  soundTouch.tempo = playbackRate;
  soundTouch.pitchSemitones = detune / 100;

  return function stretchBuffer(buffer) {
    const [left, right = left] = getChannels(buffer);
    const input = new Float32Array(2 * left.length);
    for (let frame = 0; frame < left.length; frame++) {
      input[2 * frame] = left[frame];
      input[2 * frame + 1] = right[frame];
    }
    soundTouch.inputBuffer.putSamples(input, 0, left.length);
    soundTouch.process();

    const {frameCount} = soundTouch.outputBuffer;
    if (frameCount === 0) {
      return null;
    }
    const output = new Float32Array(2 * frameCount);
    soundTouch.outputBuffer.receiveSamples(output, frameCount);
    const stretched = context.createBuffer(2, frameCount, sampleRate);
    getChannels(stretched).forEach((samples, channelIndex) => {
      for (let frame = 0; frame < frameCount; frame++) {
        samples[frame] = output[2 * frame + channelIndex];
      }
    });
    return stretched;
  };
}
