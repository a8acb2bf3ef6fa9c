import {useEffect, useState} from 'react';
import {readBeatTimes} from '../audio/files';
import {useServices} from '../context/ServicesContext';

/** @returns {number[] | null} A project's detected beats; null while loading or without any. */
export function useBeatTimes(projectId) {
  const {fileSystem, diagnostics} = useServices();
  const [beatTimesMs, setBeatTimesMs] = useState(null);

  useEffect(() => {
    readBeatTimes(fileSystem, projectId).then(
      setBeatTimesMs,
      diagnostics.reportError,
    );
  }, [fileSystem, diagnostics, projectId]);

  return beatTimesMs;
}
