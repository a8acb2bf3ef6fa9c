import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {selectIsForeground} from '../../stores/slices/device/selectors';
import {selectSampleRate} from '../../stores/slices/settings/selectors';
import {findImportProblem} from '../../utils/projects/importProblems';
import {useAsyncResult} from '../useAsyncResult';

/**
 * What blocks importing `audio` in `splitMode`, or null. Free space is read
 * again on each return to the foreground, since the user may have made room.
 */
export function useImportProblem(audio, splitMode) {
  const {fileSystem} = useServices();
  const sampleRate = useSelector(selectSampleRate);
  const isForeground = useSelector(selectIsForeground);
  const {value: freeBytes = Infinity} = useAsyncResult(
    useCallback(
      async () =>
        audio && isForeground ? fileSystem.getFreeBytes() : undefined,
      [audio, fileSystem, isForeground],
    ),
  );

  return audio
    ? findImportProblem(audio, {splitMode, sampleRate, freeBytes})
    : null;
}
