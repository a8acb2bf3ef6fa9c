import {sumValues} from '../../utils/sumValues';
import {readWavHeader} from '../files';
import {decodeAudio} from '../import';
import {AAC_BIT_RATE} from './formats';
import {renderWav} from './renderWav';
import {getDurationSeconds} from './sizes';

// Estimated relative cost for a second of audio. It only paces the progress bar.
const COSTS = {render: 1, resample: 0.1, encode: 0.2, archive: 0.02};

/**
 * @typedef {object} Step
 * @property {number} weight Its share of the progress, relative to other steps.
 * @property {string[]} inputPaths Files that are not needed after this step.
 * @property {string} outputPath
 * @property {(task: {inputPaths: string[], outputPath: string, onProgress: Function, signal?: AbortSignal}) => Promise<unknown>} run
 */

function resampleWav(
  services,
  sampleRate,
  {inputPaths: [sourcePath], ...task},
) {
  // Unlike a track, an export is one file however long it is.
  const maxSegmentBytes = Number.MAX_SAFE_INTEGER;
  return decodeAudio(services, {
    ...task,
    sourcePath,
    sampleRate,
    maxSegmentBytes,
  });
}

async function encodeM4a(services, {inputPaths: [sourcePath], ...task}) {
  await services.audioCodec.encodeToM4a({
    ...task,
    sourcePath,
    pcmLayout: await readWavHeader(services.fileSystem, sourcePath),
    bitRate: AAC_BIT_RATE,
  });
}

/** Each stage reads the file of the stage before it, and the last one writes `path`. */
function planMixdownSteps(services, {format, sampleRate}, mixdown, path) {
  const stages = [
    {cost: COSTS.render, run: task => renderWav(services, mixdown, task)},
    sampleRate !== mixdown.sampleRate && {
      cost: COSTS.resample,
      run: task => resampleWav(services, sampleRate, task),
    },
    format === 'm4a' && {
      cost: COSTS.encode,
      run: task => encodeM4a(services, task),
    },
  ].filter(Boolean);
  const getOutputPath = index =>
    index === stages.length - 1 ? path : `${path}.${index}.tmp`;

  return stages.map(({cost, run}, index) => ({
    weight: cost * getDurationSeconds(mixdown),
    inputPaths: index === 0 ? [] : [getOutputPath(index - 1)],
    outputPath: getOutputPath(index),
    run,
  }));
}

/**
 * @param {import('./plan').ExportPlan} plan
 * @returns {Step[]} In order. The output of the last one is the export.
 */
export function planSteps(services, plan, outputDirectory) {
  const {mixdowns, archiveName} = plan;
  const paths = mixdowns.map(({name}) => `${outputDirectory}/${name}`);
  const steps = mixdowns.flatMap((mixdown, index) =>
    planMixdownSteps(services, plan, mixdown, paths[index]),
  );
  if (archiveName) {
    steps.push({
      weight: COSTS.archive * sumValues(mixdowns.map(getDurationSeconds)),
      inputPaths: paths,
      outputPath: `${outputDirectory}/${archiveName}`,
      run: ({inputPaths, ...task}) =>
        services.archive.zip({...task, paths: inputPaths}),
    });
  }
  return steps;
}
