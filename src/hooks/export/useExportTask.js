import {useEffect, useRef, useState} from 'react';
import {runExport} from '../../audio/export';
import {useServices} from '../../context/ServicesContext';
import {InsufficientSpaceError} from '../../utils/freeSpace';

/**
 * @typedef {object} ExportTask
 * @property {'idle' | 'rendering' | 'ready' | 'failed'} status
 * @property {number} [percent] While rendering.
 * @property {import('../../audio/export/runExport').ExportedFile} [file] When ready.
 * @property {Error} [error] When failed.
 */

const IDLE_TASK = {status: 'idle'};

/**
 * Runs `plan` on request, and aborts on unmount. An outcome is reported only while
 * the plan equals the one that produced it.
 *
 * @returns {{task: ExportTask, startExport: Function, cancelExport: Function}}
 */
export function useExportTask(plan) {
  const services = useServices();
  const controllerRef = useRef(null);
  const [task, setTask] = useState(IDLE_TASK);
  const planKey = JSON.stringify(plan);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    setTask(IDLE_TASK);
  }

  async function startExport() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    function updateTask(fields) {
      if (!signal.aborted) {
        setTask({...fields, planKey});
      }
    }
    const onProgress = fraction =>
      updateTask({status: 'rendering', percent: Math.round(100 * fraction)});

    onProgress(0);
    try {
      const file = await runExport(services, plan, {onProgress, signal});
      updateTask({status: 'ready', file});
    } catch (error) {
      updateTask({status: 'failed', error});
      if (!signal.aborted && !(error instanceof InsufficientSpaceError)) {
        services.diagnostics.reportError(error);
      }
    }
  }

  const isCurrent = task.status === 'rendering' || task.planKey === planKey;
  return {task: isCurrent ? task : IDLE_TASK, startExport, cancelExport};
}
