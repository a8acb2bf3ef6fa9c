import {throwIfAborted} from '../../utils/abort';
import {checkFreeSpace} from '../../utils/freeSpace';
import {createId} from '../../utils/ids';
import {createSerialQueue} from '../../utils/serialQueue';
import {sumValues} from '../../utils/sumValues';
import {estimateRequiredBytes} from './sizes';
import {planSteps} from './steps';

/**
 * @typedef {object} ExportedFile
 * @property {string} path In the cache directory; it ends in `name`.
 * @property {string} name
 * @property {string} mimeType
 */

// A cancelled export runs until its current block is rendered. The next one waits
// for it, so that the two neither double the memory nor remove each other's files.
const runInOrder = createSerialQueue();

export const getExportsDirectory = fileSystem =>
  `${fileSystem.cacheDirectory}/exports`;

async function runSteps(fileSystem, steps, {onProgress, signal}) {
  const totalWeight = sumValues(steps.map(({weight}) => weight));
  let completedWeight = 0;
  for (const {weight, inputPaths, outputPath, run} of steps) {
    const startWeight = completedWeight;
    const reportProgress = fraction =>
      onProgress?.((startWeight + fraction * weight) / totalWeight);
    await run({inputPaths, outputPath, onProgress: reportProgress, signal});
    throwIfAborted(signal);
    for (const path of inputPaths) {
      await fileSystem.remove(path);
    }
    completedWeight += weight;
  }
}

async function writeExport(services, plan, options) {
  const {fileSystem} = services;
  const exportsDirectory = getExportsDirectory(fileSystem);
  await fileSystem.remove(exportsDirectory);
  await checkFreeSpace(fileSystem, estimateRequiredBytes(plan));

  // An app that was sent an earlier export must not find other audio at its path.
  const outputDirectory = `${exportsDirectory}/${createId()}`;
  const steps = planSteps(services, plan, outputDirectory);
  try {
    await fileSystem.makeDirectory(outputDirectory);
    await runSteps(fileSystem, steps, options);
  } catch (error) {
    await fileSystem.remove(exportsDirectory);
    throw error;
  }
  return {
    path: steps.at(-1).outputPath,
    name: plan.archiveName ?? plan.mixdowns[0].name,
    mimeType: plan.mimeType,
  };
}

/**
 * Writes an export to the cache, where it replaces the previous one. A failed or
 * aborted export leaves no file.
 *
 * @param {import('./plan').ExportPlan} plan With at least one mixdown.
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 * @returns {Promise<ExportedFile>}
 * @throws {InsufficientSpaceError} Before anything is rendered.
 */
export const runExport = (services, plan, options = {}) =>
  runInOrder(() => writeExport(services, plan, options));
