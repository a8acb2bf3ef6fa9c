import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {splitRetried} from '../stores/slices/projects';
import {useQuotaGate} from './account/useQuotaGate';

/** @returns {(project: object) => void} Restarts a failed or cancelled split. */
export function useRetrySplit() {
  const dispatch = useDispatch();
  const runWithinQuota = useQuotaGate();

  return useCallback(
    project => {
      const retry = () => dispatch(splitRetried({projectId: project.id}));
      // A project that kept its job only downloads again, which uses no quota.
      if (project.jobId) {
        retry();
      } else {
        runWithinQuota('split', retry);
      }
    },
    [dispatch, runWithinQuota],
  );
}
