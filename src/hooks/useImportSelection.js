import {useCallback, useEffect, useState} from 'react';
import {inspectAudio} from '../audio/import';
import {showToast} from '../components/common/ToastHost';
import {useServices} from '../context/ServicesContext';
import {createTitleFromFileName} from '../utils/projects/titles';
import {useAsyncResult} from './useAsyncResult';

/**
 * @typedef {object} ImportSelection
 * @property {string} path Of the staged file.
 * @property {string} name The file's original name.
 * @property {'files' | 'shared' | 'recording'} source
 * @property {string} title
 */

/** @returns {ImportSelection} */
function createSelection(file, source) {
  return {...file, source, title: createTitleFromFileName(file.name)};
}

/**
 * Owns the file that the Import screen shows: inspects it, and removes it when
 * it is replaced or the screen closes without having moved it into a project.
 *
 * @param {{file?: {path: string, name: string}, source?: string}} routeParams
 */
export function useImportSelection({file, source}) {
  const services = useServices();
  const [selection, setSelection] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const path = selection?.path;

  useEffect(() => {
    if (file) {
      setSelection(createSelection(file, source));
    }
  }, [file, source]);

  useEffect(() => {
    if (path) {
      return () => services.fileSystem.remove(path);
    }
  }, [path, services]);

  const inspection = useAsyncResult(
    useCallback(
      async () => path && inspectAudio(services, path),
      [path, services],
    ),
  );

  async function pickFile() {
    setIsPicking(true);
    try {
      const pickedFile = await services.documents.pickAudio();
      if (pickedFile) {
        setSelection(createSelection(pickedFile, 'files'));
      }
    } catch {
      showToast({
        tone: 'error',
        title: "Couldn't open this file",
        message:
          "Check that it's downloaded and that your phone has free space.",
      });
    } finally {
      setIsPicking(false);
    }
  }

  function getStatus() {
    if (isPicking || (path && !inspection.value && !inspection.error)) {
      return 'reading';
    }
    if (!path) {
      return 'empty';
    }
    return inspection.error ? 'unreadable' : 'ready';
  }

  return {
    /** @type {'empty' | 'reading' | 'unreadable' | 'ready'} */
    status: getStatus(),
    /** @type {ImportSelection | null} */
    selection,
    /** Set while `status` is 'ready'. */
    audio: isPicking ? undefined : inspection.value,
    pickFile,
    clearSelection: () => setSelection(null),
    setTitle: title => setSelection(current => ({...current, title})),
  };
}
