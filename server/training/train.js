// Usage: node train.js CLIP_DIRECTORY MODEL_PATH STEP_COUNT
import {writeFileSync} from 'node:fs';
import Tinypool from 'tinypool';
import {addScaled} from './data/signal.js';
import {encodeInferenceModel, initializeParameters} from './network/models.js';
import {createOptimizer} from './network/optimizer.js';
import {Random} from './random.js';

/** Part of the recipe: each worker adds its own batch to a step. */
const WORKER_COUNT = 3;
const PEAK_LEARNING_RATE = 0.0035;
const WARMUP_STEP_COUNT = 50;
/** The learning rate falls linearly to zero over this final share of the run. */
const DECAY_FRACTION = 0.6;
const STEPS_PER_REPORT = 100;

const [clipDirectory, modelPath, stepCountText] = process.argv.slice(2);
const stepCount = Number(stepCountText);
const parameters = initializeParameters(new Random('parameters'));
const applyGradients = await createOptimizer(parameters);
// One pool per worker keeps each replay buffer, and so the run, reproducible.
const workers = Array.from(
  {length: WORKER_COUNT},
  () =>
    new Tinypool({
      filename: import.meta.resolve('./gradientWorker.js'),
      minThreads: 1,
      maxThreads: 1,
    }),
);

function getLearningRate(step) {
  const decay = (1 - step / stepCount) / DECAY_FRACTION;
  return PEAK_LEARNING_RATE * Math.min(1, step / WARMUP_STEP_COUNT, decay);
}

/** Updates the parameters and returns the mean squared error before the update. */
async function runStep(step) {
  const results = await Promise.all(
    workers.map((worker, index) =>
      worker.run({parameters, clipDirectory, seed: `${step}/${index}`}),
    ),
  );
  const gradients = parameters.map((_, index) =>
    results
      .map(result => result.gradients[index])
      .reduce((sum, gradient) => addScaled(sum, gradient, 1)),
  );
  await applyGradients(gradients, getLearningRate(step));
  return (
    results.reduce((sum, result) => sum + result.squaredError, 0) / WORKER_COUNT
  );
}

let meanSquaredError = 0;
for (let step = 1; step <= stepCount; step++) {
  meanSquaredError += (await runStep(step)) / STEPS_PER_REPORT;
  if (step % STEPS_PER_REPORT === 0 || step === stepCount) {
    console.log(`step=${step} meanSquaredError=${meanSquaredError.toFixed(4)}`);
    writeFileSync(modelPath, encodeInferenceModel(parameters));
    meanSquaredError = 0;
  }
}
await Promise.all(workers.map(worker => worker.destroy()));
