import onnxProto from 'onnx-proto';
import {viewBytes} from '../../src/audio/pcm.js';

const {AttributeProto, ModelProto, TensorProto} = onnxProto.onnx;
const {FLOAT, INT64} = TensorProto.DataType;

/** A dimension whose size follows from the data. */
export const DYNAMIC = -1;

/**
 * @typedef {object} Value A tensor in a computation graph: an input when it
 *   has a `name`, a constant when it has `data`, else the result of `opType`.
 * @property {number[]} shape
 * @property {string} [name]
 * @property {Float32Array | BigInt64Array} [data]
 * @property {string} [opType] An ONNX operator.
 * @property {Value[]} [operands]
 * @property {number[]} [permutation] For Transpose.
 * @property {(gradient: Value) => Value[]} [differentiate] Maps this value's
 *   gradient to those of its operands.
 */

/** Returns `outputs` and all that they depend on, operands first. */
export function sortTopologically(outputs) {
  const sorted = new Set();
  const visit = value => {
    if (!sorted.has(value)) {
      value.operands?.forEach(visit);
      sorted.add(value);
    }
  };
  outputs.forEach(visit);
  return [...sorted];
}

function describeTensor(name, shape) {
  const dim = shape.map(size =>
    size === DYNAMIC ? {dimParam: 'rowCount'} : {dimValue: size},
  );
  return {name, type: {tensorType: {elemType: FLOAT, shape: {dim}}}};
}

/**
 * @param {Record<string, Value>} outputs
 * @returns {Uint8Array} An ONNX file that computes `outputs`.
 */
export function encodeModel(outputs) {
  const values = sortTopologically(Object.values(outputs));
  const names = new Map([
    ...values.map((value, index) => [value, value.name ?? `value${index}`]),
    ...Object.entries(outputs).map(([name, value]) => [value, name]),
  ]);
  const describeValue = value => describeTensor(names.get(value), value.shape);
  const encodeConstant = value => ({
    name: names.get(value),
    dims: value.shape,
    dataType: value.data instanceof Float32Array ? FLOAT : INT64,
    rawData: viewBytes(value.data),
  });
  const encodeNode = value => ({
    opType: value.opType,
    input: value.operands.map(operand => names.get(operand)),
    output: [names.get(value)],
    attribute: value.permutation && [
      {
        name: 'perm',
        type: AttributeProto.AttributeType.INTS,
        ints: value.permutation,
      },
    ],
  });
  return ModelProto.encode({
    irVersion: 8,
    opsetImport: [{version: 17}],
    graph: {
      name: 'guitar',
      input: values.filter(value => value.name).map(describeValue),
      initializer: values.filter(value => value.data).map(encodeConstant),
      node: values.filter(value => value.opType).map(encodeNode),
      output: Object.values(outputs).map(describeValue),
    },
  }).finish();
}
