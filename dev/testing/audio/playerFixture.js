/* eslint-env jest */
import {toAbsolutePath, writeWavHeader} from '../../../src/audio/files';
import {createPlayer} from '../../../src/audio/playback/player';
import {createAudioSession} from '../../services/audioSession';
import {createAudioEngine} from '../../services/node/audioEngine';
import {createFileSystem} from '../../services/node/fileSystem';
import {encodePcmChannels} from '../../services/pcm';
import {describeTrack, SAMPLE_RATE, sampleSignal, toFrames} from './signals';

const fixtures = [];

afterEach(async () => {
  for (const {player, services} of fixtures.splice(0)) {
    await player.release();
    await services.fileSystem.dispose();
    expect(services.diagnostics.reportError).not.toHaveBeenCalled();
  }
});

/** Writes `seconds` of `signals`, one a channel, and returns the track. */
export async function writeSignalTrack(
  fileSystem,
  {id, signals, seconds = 10, ...fields},
) {
  const {filePath} = describeTrack({id});
  const path = toAbsolutePath(fileSystem, filePath);
  const format = {channelCount: signals.length, frameCount: toFrames(seconds)};
  const channels = signals.map(signal =>
    sampleSignal(signal, format.frameCount),
  );
  await writeWavHeader(fileSystem, path, {...format, sampleRate: SAMPLE_RATE});
  await fileSystem.appendBase64(path, encodePcmChannels(channels));
  return describeTrack({...format, id, ...fields});
}

/** Makes reads wait until the returned function is called. */
export function blockReads(fileSystem) {
  const {readBase64} = fileSystem;
  let unblock;
  const unblocked = new Promise(resolve => {
    unblock = resolve;
  });
  fileSystem.readBase64 = (...range) =>
    unblocked.then(() => readBase64(...range));
  return unblock;
}

/** Creates a player on the Node stand-ins, with tracks for `writeSignalTrack`. */
export async function createPlayerFixture(trackFields, playerOptions) {
  const services = {
    audioEngine: createAudioEngine(),
    audioSession: createAudioSession(),
    diagnostics: {reportError: jest.fn()},
    fileSystem: createFileSystem(),
  };
  const tracks = await Promise.all(
    trackFields.map((fields, index) =>
      writeSignalTrack(services.fileSystem, {id: `track-${index}`, ...fields}),
    ),
  );
  const player = createPlayer({
    services,
    sampleRate: SAMPLE_RATE,
    ...playerOptions,
  });
  player.setTracks(tracks);
  fixtures.push({player, services});

  return {
    ...services,
    player,
    tracks,
    advanceTime: services.audioEngine.simulateElapsedTime,
    getOutput: services.audioEngine.getOutput,

    /** Returns the output frame that timeline frame 0 maps to at normal speed. */
    getOriginFrame() {
      const {contextTime, positionMs} = player.getClockReference();
      return toFrames(contextTime - positionMs / 1000);
    },
  };
}
