import {createTimeStretcher} from './timeStretcher';

/**
 * The phone's AudioBufferQueueSourceNode on standard Web Audio. Like the original,
 * it stalls when it runs empty and continues, late, with the next buffer.
 */
export class AudioBufferQueueSourceNode {
  constructor(context, options) {
    this.context = context;
    this.output = context.createGain();
    this.speed = options.playbackRate ?? 1;
    this.transformBuffer = options.pitchCorrection
      ? createTimeStretcher(context, options)
      : buffer => buffer;
    this.pendingBuffers = [];
    this.scheduled = [];
    // The context frame at which the next buffer is due; null unless playing.
    this.nextFrame = null;
  }

  connect(destination) {
    return this.output.connect(destination);
  }

  enqueueBuffer(input) {
    const buffer = this.transformBuffer(input);
    if (buffer === null) {
      return;
    }
    if (this.nextFrame === null) {
      this.pendingBuffers.push(buffer);
    } else {
      this.scheduleBuffer(buffer, 0);
    }
  }

  start(time, offset = -1) {
    if (offset < 0) {
      throw new RangeError(`offset must be non-negative, got ${offset}`);
    }
    this.nextFrame = this.toFrames(time);
    const offsetFrames = this.toFrames(offset / this.speed);
    this.pendingBuffers
      .splice(0)
      .forEach((buffer, index) =>
        this.scheduleBuffer(buffer, index === 0 ? offsetFrames : 0),
      );
  }

  stop(time) {
    this.scheduled.splice(0).forEach(({source}) => source.stop(time));
    this.nextFrame = null;
  }

  toFrames(seconds) {
    return Math.round(seconds * this.context.sampleRate);
  }

  scheduleBuffer(buffer, offsetFrames) {
    const {currentTime, sampleRate} = this.context;
    const currentFrame = this.toFrames(currentTime);
    const startFrame = Math.max(this.nextFrame, currentFrame);
    const source = this.context.createBufferSource();
    source.buffer = buffer;
    source.connect(this.output);
    source.start(startFrame / sampleRate, offsetFrames / sampleRate);

    this.nextFrame = startFrame + buffer.length - offsetFrames;
    this.scheduled = [
      ...this.scheduled.filter(({endFrame}) => endFrame > currentFrame),
      {source, endFrame: this.nextFrame},
    ];
  }
}
