import {useEffect, useState} from 'react';
import {openPeaksReader} from '../../audio/files';
import {useServices} from '../../context/ServicesContext';
import {cropCanvasToFile} from '../../utils/mixer/canvas';

// Stored peaks are square roots of amplitudes. This exponent restores some of
// the contrast between loud and quiet passages and keeps quiet stems visible.
const CONTRAST_EXPONENT = 1.3;

/** Replaces unreadable peaks with a flat line; the audio may still play. */
const SILENT_READER = {
  readBars: async ({barCount}) => new Uint8Array(barCount),
};

const convertPeakToLevel = peak => (peak / 255) ** CONTRAST_EXPONENT;

/**
 * Reads the bars of a track that lie on `canvas`. The previous drawing remains
 * until the next has loaded; before the first, the result is null.
 *
 * @returns {?{canvas: import('../../utils/mixer/canvas').Canvas, levels: number[]}}
 *   The times of its `canvas` count from the first frame of the file.
 */
export function useWaveformDrawing(
  {filePath, startOffsetMs, durationMs},
  canvas,
) {
  const {fileSystem, diagnostics} = useServices();
  const [reader, setReader] = useState(null);
  const [drawing, setDrawing] = useState(null);

  useEffect(() => {
    openPeaksReader(fileSystem, filePath).then(setReader, error => {
      diagnostics.reportError(error);
      setReader(SILENT_READER);
    });
  }, [fileSystem, diagnostics, filePath]);

  useEffect(() => {
    let isCurrent = true;
    const fileCanvas = cropCanvasToFile(canvas, {startOffsetMs, durationMs});
    reader?.readBars(fileCanvas).then(peaks => {
      if (isCurrent) {
        setDrawing({
          canvas: fileCanvas,
          levels: Array.from(peaks, convertPeakToLevel),
        });
      }
    }, diagnostics.reportError);
    return () => {
      isCurrent = false;
    };
  }, [reader, diagnostics, canvas, startOffsetMs, durationMs]);

  return drawing;
}
