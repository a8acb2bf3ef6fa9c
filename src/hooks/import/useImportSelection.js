import {useCallback, useEffect, useState} from 'react';
import {inspectAudio} from '../../audio/import';
import {showToast} from '../../components/common/ToastHost';
import {useServices} from '../../context/ServicesContext';
import {createTitleFromFileName} from '../../utils/projects/titles';
import {useAsyncResult} from '../useAsyncResult';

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
 * Owns and inspects the file that the Import screen shows. A picked or shared
 * file is a copy, and is removed when it is replaced or the screen unmounts. A
 * new recording exists nowhere else, so only `discardRecording` removes it.
 *
 * @param {{file?: {path: string, name: string}, source?: string}} routeParams
 */
export function useImportSelection({file, source}) {
  const services = useServices();
  const [selection, setSelection] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const path = selection?.path;
  const hasRecording = selection?.source === 'recording';

  useEffect(() => {
    if (file) {
      setSelection(createSelection(file, source));
    }
  }, [file, source]);

  useEffect(() => {
    if (path && !hasRecording) {
      return () => services.fileSystem.remove(path);
    }
  }, [path, hasRecording, services]);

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

  function discardRecording() {
    setSelection(null);
    services.fileSystem.remove(path);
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
    hasRecording,
    discardRecording,
    setTitle: title => setSelection(current => ({...current, title})),
  };
}
