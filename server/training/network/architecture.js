import {INPUT_WIDTHS} from '../../src/separation/guitar/networkInputs.js';
import {PARTIALS_PER_FRAME} from '../../src/separation/guitar/partials.js';
import {DYNAMIC} from './graph.js';
import {
  add,
  applyRelu,
  applySoftmax,
  createInput,
  createScalar,
  divide,
  multiply,
  multiplyMatrices,
  reshape,
  scale,
  transpose,
} from './operators.js';

const BLOCK_COUNT = 4;
const STATE_WIDTH = 64;
const HIDDEN_WIDTH = 128;
const EMBEDDING_WIDTH = 192;
const KEY_WIDTH = 16;
const TIMBRE_COMPONENT_COUNT = 16;
/** Shrinks the mean of a nearly empty component towards zero. */
const MIN_COMPONENT_WEIGHT = 0.003;

/**
 * @callback CreateParameter
 * @param {number[]} shape
 * @param {number} deviation The standard deviation of its initial values.
 * @returns {import('./graph.js').Value}
 */

/** Builds the layers. States have one row per partial. */
class NetworkBuilder {
  #createParameter;
  #inputs;

  constructor(createParameter, inputs) {
    this.#createParameter = createParameter;
    this.#inputs = inputs;
  }

  buildLogits() {
    const embedding = applyRelu(
      this.#applyDense([this.#inputs.features], EMBEDDING_WIDTH),
    );
    let state = this.#project(embedding, STATE_WIDTH);
    for (let block = 0; block < BLOCK_COUNT; block++) {
      state = add(this.#applyBlock(state), state);
    }
    return this.#applyDense([state], 1);
  }

  #project(value, width, gain = 1) {
    const inputWidth = value.shape.at(-1);
    return multiplyMatrices(
      value,
      this.#createParameter([inputWidth, width], gain / Math.sqrt(inputWidth)),
    );
  }

  /** An affine map of the concatenation of `values`. */
  #applyDense(values, width) {
    const terms = values.map(value =>
      this.#project(value, width, 1 / Math.sqrt(values.length)),
    );
    return [...terms, this.#createParameter([1, width], 0)].reduce(add);
  }

  #applyBlock(state) {
    const timbres = applySoftmax(this.#project(state, TIMBRE_COMPONENT_COUNT));
    const context = add(
      this.#classifyComponents(state, this.#inputs.panPositions),
      this.#classifyComponents(state, timbres),
    );
    const hidden = this.#applyDense(
      [state, this.#attendWithinFrames(state), context],
      HIDDEN_WIDTH,
    );
    return this.#project(applyRelu(hidden), STATE_WIDTH, 0.5);
  }

  /** Lets each partial read those that sound with it, its own harmonics first. */
  #attendWithinFrames(state) {
    const splitFrames = value =>
      reshape(value, [DYNAMIC, PARTIALS_PER_FRAME, value.shape.at(-1)]);
    const queries = splitFrames(this.#project(state, KEY_WIDTH, 0.5));
    const keys = splitFrames(this.#project(state, KEY_WIDTH, 0.5));
    const harmonicBias = add(this.#project(state, 1, 0.1), createScalar(2));
    const scores = add(
      multiplyMatrices(queries, transpose(keys)),
      splitFrames(multiply(this.#inputs.harmonics, harmonicBias)),
    );
    return reshape(
      multiplyMatrices(applySoftmax(scores), splitFrames(state)),
      state.shape,
    );
  }

  /**
   * Averages the partials of each component over the whole context, compares
   * that mean with the mean of all partials, and returns the result to them.
   */
  #classifyComponents(state, memberships) {
    const {weights} = this.#inputs;
    const overallMean = multiplyMatrices(transpose(weights), state);
    const componentWeights = multiplyMatrices(transpose(memberships), weights);
    const means = divide(
      multiplyMatrices(transpose(multiply(memberships, weights)), state),
      add(componentWeights, createScalar(MIN_COMPONENT_WEIGHT)),
    );
    const hidden = this.#applyDense(
      [means, scale(componentWeights, 3), overallMean],
      STATE_WIDTH,
    );
    return multiplyMatrices(
      memberships,
      this.#project(applyRelu(hidden), STATE_WIDTH),
    );
  }
}

/**
 * Returns, for each partial, the logit of the guitar's share of it.
 *
 * @param {CreateParameter} createParameter Called in a fixed order.
 * @param {number} rowCount Partials per context, or DYNAMIC.
 */
export function buildLogits(createParameter, rowCount) {
  const inputs = Object.fromEntries(
    Object.entries(INPUT_WIDTHS).map(([name, width]) => [
      name,
      createInput(name, [rowCount, width]),
    ]),
  );
  return new NetworkBuilder(createParameter, inputs).buildLogits();
}
