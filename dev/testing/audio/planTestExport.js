import {ExportTarget, planExport} from '../../../src/audio/export';
import {SAMPLE_RATE} from './signals';

/** Plans a WAV mix of `tracks` at their own rate, unless `request` says otherwise. */
export const planTestExport = (tracks, {title = 'Demo', ...request} = {}) =>
  planExport({
    project: {title, sampleRate: SAMPLE_RATE},
    tracks,
    missingTrackIds: [],
    target: ExportTarget.Mix,
    trackId: tracks[0].id,
    loop: null,
    format: 'wav',
    sampleRate: SAMPLE_RATE,
    ...request,
  });
