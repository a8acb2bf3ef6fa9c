import onnxProto from 'onnx-proto';
import {viewBytes} from '../../audio/pcm.js';

const {AttributeProto, ModelProto, TensorProto} = onnxProto.onnx;

/** The domain of ONNX Runtime's own fused operators. */
const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPERATORS = [
  'DynamicQuantizeMatMul',
  'Gelu',
  'MultiHeadAttention',
];

const DATA_TYPES = new Map([
  [Float32Array, TensorProto.DataType.FLOAT],
  [Int8Array, TensorProto.DataType.INT8],
  [BigInt64Array, TensorProto.DataType.INT64],
]);

function encodeAttribute([name, value]) {
  const {INT, INTS} = AttributeProto.AttributeType;
  return Array.isArray(value)
    ? {name, type: INTS, ints: value}
    : {name, type: INT, i: value};
}

/** Returns the integer list attribute `name` of `node`. */
export function readIntegers(node, name) {
  return node.attribute.find(entry => entry.name === name).ints.map(Number);
}

/** An ONNX model under edit. Methods take and return tensors by name. */
export class Graph {
  #model;
  #nextId = 0;

  /** @param {Uint8Array} bytes An ONNX file. */
  constructor(bytes) {
    this.#model = ModelProto.decode(bytes);
    this.#model.opsetImport.push({domain: CONTRIB_DOMAIN, version: 1});
  }

  get nodes() {
    return this.#model.graph.node;
  }

  getNode(name) {
    return this.nodes.find(node => node.name === name);
  }

  #findConstant(name) {
    return this.#model.graph.initializer.find(tensor => tensor.name === name);
  }

  hasConstant(name) {
    return this.#findConstant(name) !== undefined;
  }

  /** @returns {{data: Float32Array, dims: number[]}} */
  readConstant(name) {
    const {rawData, dims} = this.#findConstant(name);
    const data = new Float32Array(new Uint8Array(rawData).buffer);
    return {data, dims: dims.map(Number)};
  }

  addConstant(data, dims = [data.length]) {
    const name = `constant#${this.#nextId++}`;
    const dataType = DATA_TYPES.get(data.constructor);
    const rawData = viewBytes(data);
    this.#model.graph.initializer.push({name, dims, dataType, rawData});
    return name;
  }

  addIntegers(values) {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }

  /** Adds an operator with integer `attributes` and returns its output. */
  addNode(opType, input, attributes = {}) {
    const name = `${opType}#${this.#nextId++}`;
    this.nodes.push({
      name,
      opType,
      domain: CONTRIB_OPERATORS.includes(opType) ? CONTRIB_DOMAIN : '',
      input,
      output: [name],
      attribute: Object.entries(attributes).map(encodeAttribute),
    });
    return name;
  }

  /** Makes the consumers of the output of `node` read `tensor` instead. */
  replaceNode(node, tensor) {
    for (const consumer of this.nodes) {
      consumer.input = consumer.input.map(input =>
        input === node.output[0] ? tensor : input,
      );
    }
  }

  /** Returns an ONNX file of the nodes that the outputs need, sorted. */
  encode() {
    const {graph} = this.#model;
    const producers = new Map(
      graph.node.flatMap(node => node.output.map(name => [name, node])),
    );
    const usedTensors = new Set();
    const sortedNodes = new Set();
    function visitTensor(name) {
      usedTensors.add(name);
      const producer = producers.get(name);
      if (producer && !sortedNodes.has(producer)) {
        producer.input.forEach(visitTensor);
        sortedNodes.add(producer);
      }
    }
    graph.output.forEach(({name}) => visitTensor(name));

    const initializer = graph.initializer.filter(({name}) =>
      usedTensors.has(name),
    );
    return ModelProto.encode({
      ...this.#model,
      graph: {...graph, node: [...sortedNodes], initializer},
    }).finish();
  }
}
