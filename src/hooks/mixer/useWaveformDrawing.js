import {useEffect, useState} from 'react';
import {openPeaksReader} from '../../audio/files';
import {useServices} from '../../context/ServicesContext';
import {cropCanvasToFile} from '../../utils/mixer/canvas';
import {convertPeaksToLevels} from '../../utils/waveformLevels';

/** About one screen of bars, from which the track's loudest is taken. */
const OVERVIEW_BAR_COUNT = 100;

/** Replaces unreadable peaks with a flat line; the audio may still play. */
const SILENT_READER = {
  readLevels: async ({barCount}) => Array(barCount).fill(0),
};

async function openLevelsReader(fileSystem, filePath, durationMs) {
  const {readBars} = await openPeaksReader(fileSystem, filePath);
  const overview = await readBars({
    startMs: 0,
    endMs: durationMs,
    barCount: OVERVIEW_BAR_COUNT,
  });
  const trackPeak = Math.max(...overview);
  return {
    readLevels: async canvas =>
      convertPeaksToLevels(await readBars(canvas), trackPeak),
  };
}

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
    openLevelsReader(fileSystem, filePath, durationMs).then(
      setReader,
      error => {
        diagnostics.reportError(error);
        setReader(SILENT_READER);
      },
    );
  }, [fileSystem, diagnostics, filePath, durationMs]);

  useEffect(() => {
    let isCurrent = true;
    const fileCanvas = cropCanvasToFile(canvas, {startOffsetMs, durationMs});
    reader?.readLevels(fileCanvas).then(levels => {
      if (isCurrent) {
        setDrawing({canvas: fileCanvas, levels});
      }
    }, diagnostics.reportError);
    return () => {
      isCurrent = false;
    };
  }, [reader, diagnostics, canvas, startOffsetMs, durationMs]);

  return drawing;
}
