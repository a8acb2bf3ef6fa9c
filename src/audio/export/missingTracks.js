import {createTrackReader} from '../playback/trackReader';

/** Resolves with the IDs of the tracks whose files are absent or unusable. */
export async function findMissingTrackIds(services, tracks, sampleRate) {
  const {openTrack} = createTrackReader(services, sampleRate);
  const results = await Promise.allSettled(tracks.map(openTrack));
  return tracks
    .filter((_, index) => results[index].status === 'rejected')
    .map(({id}) => id);
}
