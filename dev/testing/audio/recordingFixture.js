import {openPcmReader} from '../../../src/audio/files';
import {createRecordingSession} from '../../../src/audio/recording/session';
import {
  importCapture,
  openCapture,
} from '../../../src/audio/recording/takeFiles';
import {createAudioCodec} from '../../services/node/audioCodec';
import {createRecorder} from '../../services/node/recorder';
import {decodePcmChannels} from '../../services/pcm';
import {createPlayerFixture} from './playerFixture';
import {SAMPLE_RATE} from './signals';

const DEFAULT_TAKE = {
  id: 'take',
  projectId: 'song',
  sampleRate: SAMPLE_RATE,
  startMs: 0,
  hasCountIn: false,
  timingOffsetMs: 0,
  preRollMs: 0,
  maxFrameCount: null,
};

/** Keeps `take` in memory, and saves it as track fields plus its `samples`. */
function createTakeStore(services, take) {
  return {
    add: async () => {},
    update: changes => Object.assign(take, changes),
    async save() {
      const capture = await openCapture(services.fileSystem, take);
      if (!capture) {
        return null;
      }
      const track = await importCapture(services, take, capture);
      const reader = await openPcmReader(services.fileSystem, track.filePath);
      const base64 = await reader.readFrames(0, track.frameCount);
      return {...track, samples: decodePcmChannels(base64, 1)[0]};
    },
  };
}

/** Creates a recording session over the tracks of `createPlayerFixture`. */
export async function createRecordingFixture(trackFields = []) {
  const fixture = await createPlayerFixture(trackFields, {isRecording: true});
  const services = {
    ...fixture,
    audioCodec: createAudioCodec(fixture.fileSystem),
    recorder: createRecorder(fixture),
  };
  const session = createRecordingSession({
    services,
    player: fixture.player,
    sampleRate: SAMPLE_RATE,
  });
  session.observeSystem();

  return {
    ...services,
    session,
    recordTake(fields) {
      const take = {...DEFAULT_TAKE, ...fields};
      return session.record(take, createTakeStore(services, take));
    },
  };
}
