import {Platform} from 'react-native';
import {
  AudioRecorder,
  BitDepth,
  FileDirectory,
  FileFormat,
  FilePreset,
  RecordingNotificationManager,
} from 'react-native-audio-api';

// About 45 ms: one bar of the live waveform.
const BLOCK_FRAMES = 2048;
const FILE_PATH_PATTERN = /^(.+)\/(.+)\.wav$/;

// The pause action cannot be removed, and a paused take would lose its alignment,
// so that action ends the take.
const NOTIFICATION = {
  title: 'Recording',
  contentText: 'Takeapart is using the microphone.',
  paused: false,
  pauseActionTitle: 'Stop',
};

/**
 * @typedef {object} CaptureOptions
 * @property {number} sampleRate
 * @property {{context: object, input: object}} monitor Receives the live signal.
 * @property {string} [filePath] The mono 16-bit WAV file to write, relative to
 *   the documents directory. Without it, nothing is stored.
 * @property {(samples: Float32Array) => void} onAudio Every block, in order.
 * @property {() => void} onStopRequest The user pressed Stop outside the app.
 * @property {(error: Error) => void} onError
 */

function throwIfFailed({status, message}) {
  if (status === 'error') {
    throw new Error(message);
  }
}

/** Returns the options for `recorder.start`. */
function configureFileOutput(recorder, {filePath, sampleRate}) {
  if (!filePath) {
    recorder.disableFileOutput();
    return {};
  }
  const [, subDirectory, fileNameOverride] = filePath.match(FILE_PATH_PATTERN);
  throwIfFailed(
    recorder.enableFileOutput({
      directory: FileDirectory.Document,
      subDirectory,
      format: FileFormat.Wav,
      channelCount: 1,
      preset: {...FilePreset.High, sampleRate, bitDepth: BitDepth.Bit16},
    }),
  );
  return {fileNameOverride};
}

function connectOutputs(recorder, {sampleRate, monitor, onAudio, onError}) {
  recorder.onError(({message}) => onError(new Error(message)));
  throwIfFailed(
    recorder.onAudioReady(
      {sampleRate, bufferLength: BLOCK_FRAMES, channelCount: 1},
      ({buffer}) => onAudio(buffer.getChannelData(0)),
    ),
  );
  // An adapter can be connected to a recorder only once.
  const adapter = monitor.context.createRecorderAdapter();
  adapter.connect(monitor.input);
  recorder.connect(adapter);
}

/** Captures the microphone. Follow every `start`, a failed one too, with `stop`. */
export function createRecorder() {
  const recorder = new AudioRecorder();
  let stopSubscription = null;

  return {
    /** @param {CaptureOptions} options */
    async start(options) {
      connectOutputs(recorder, options);
      if (options.filePath && Platform.OS === 'android') {
        stopSubscription = RecordingNotificationManager.addEventListener(
          'recordingNotificationPause',
          () => options.onStopRequest(),
        );
        // Runs the service that keeps the microphone open with the screen locked.
        await RecordingNotificationManager.show(NOTIFICATION);
      }
      throwIfFailed(
        await recorder.start(configureFileOutput(recorder, options)),
      );
    },

    /** Resolves once the file is closed. */
    async stop() {
      // The result is an error if the system has already stopped the recorder.
      await recorder.stop();
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      if (stopSubscription) {
        stopSubscription.remove();
        stopSubscription = null;
        await RecordingNotificationManager.hide();
      }
    },
  };
}
