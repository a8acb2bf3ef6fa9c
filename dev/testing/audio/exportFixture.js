/* eslint-env jest */
import {runExport} from '../../../src/audio/export';
import {createNodeServices} from '../../services/node';
import {decodeFile} from './decodeFile';
import {planTestExport} from './planTestExport';
import {writeSignalTrack} from './playerFixture';

// The most nodes a track can have: five filters, two rooms and the longest cascade.
export const ALL_EFFECTS = {
  micModelId: 'studio-condenser',
  reverbMix: 30,
  reverbSize: 25,
  delayMix: 30,
  delayMs: 20,
  delayFeedback: 90,
};

/** Gives each test of the calling file its own `services`. */
export function setUpExportFixture() {
  const fixture = {
    /** Takes the fields of `writeSignalTrack`; a track lasts 1 s by default. */
    writeTracks: trackFields =>
      Promise.all(
        trackFields.map((fields, index) =>
          writeSignalTrack(fixture.services.fileSystem, {
            id: `track-${index}`,
            name: `Track ${index}`,
            seconds: 1,
            ...fields,
          }),
        ),
      ),

    async exportTracks(trackFields, {onProgress, signal, ...request} = {}) {
      const tracks = await fixture.writeTracks(trackFields);
      const plan = planTestExport(tracks, request);
      return runExport(fixture.services, plan, {onProgress, signal});
    },

    exportAndDecode: async (trackFields, request) =>
      decodeFile((await fixture.exportTracks(trackFields, request)).path),

    exportChannels: async (trackFields, request) =>
      (await fixture.exportAndDecode(trackFields, request)).channels,
  };
  beforeEach(() => {
    fixture.services = createNodeServices();
  });
  afterEach(() => fixture.services.fileSystem.dispose());
  return fixture;
}
