import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  ExportTarget,
  findMissingTrackIds,
  planExport,
} from '../../audio/export';
import {getTimelineDurationMs} from '../../audio/playback/trackTiming';
import {useServices} from '../../context/ServicesContext';
import {
  selectExportFormat,
  selectSampleRate,
} from '../../stores/slices/settings/selectors';
import {getLoopRegion} from '../../utils/mixer/loop';
import {useAsyncResult} from '../useAsyncResult';

/**
 * @typedef {object} ExportChoices
 * @property {string} target An ExportTarget value.
 * @property {string} trackId
 * @property {'wav' | 'm4a'} format
 * @property {boolean} isLoopOnly
 */

function getActiveLoop(project, tracks) {
  const durationMs = getTimelineDurationMs(tracks, project.sampleRate);
  return project.loopOn ? getLoopRegion(project, durationMs) : null;
}

/** Holds the user's ExportChoices and derives the plan from them. */
export function useExportPlan(project, tracks, initialTrackId) {
  const services = useServices();
  const sampleRate = useSelector(selectSampleRate);
  const defaultFormat = useSelector(selectExportFormat);
  const [choices, setChoices] = useState({
    target: ExportTarget.Mix,
    trackId: (tracks.find(({id}) => id === initialTrackId) ?? tracks[0]).id,
    format: defaultFormat,
    isLoopOnly: false,
  });
  const loop = getActiveLoop(project, tracks);
  const {value: missingTrackIds = []} = useAsyncResult(
    useCallback(
      () => findMissingTrackIds(services, tracks, project.sampleRate),
      [services, tracks, project.sampleRate],
    ),
  );

  const {isLoopOnly, ...request} = choices;
  const plan = planExport({
    ...request,
    project,
    tracks,
    missingTrackIds,
    loop: isLoopOnly ? loop : null,
    sampleRate,
  });

  return {
    choices,
    changeChoices: changes => setChoices(current => ({...current, ...changes})),
    loop,
    plan,
  };
}
