import {spawn} from 'node:child_process';

const LENGTH_PREFIX_BYTES = 4;

function encodeArgument(argument) {
  if (!ArrayBuffer.isView(argument)) {
    return Buffer.from(`${Number(argument)} `);
  }
  const {buffer, byteOffset, byteLength, length} = argument;
  return Buffer.concat([
    Buffer.from(`${length} `),
    Buffer.from(buffer, byteOffset, byteLength),
  ]);
}

function decodeArrays(bytes) {
  const values = new Float32Array(Uint8Array.from(bytes).buffer);
  const arrays = [];
  for (let index = 0; index < values.length; index += 1 + values[index]) {
    arrays.push(values.subarray(index + 1, index + 1 + values[index]));
  }
  return arrays;
}

/** Starts harness.cpp, which describes the protocol. */
export function startCoreProcess() {
  const child = spawn(process.env.AUDIO_HARNESS_PATH, {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const output = child.stdout[Symbol.asyncIterator]();
  // A crash surfaces in readReply.
  child.stdin.on('error', () => {});

  return {
    /** @param {Array<number | boolean | Float32Array>} commandArguments */
    send(name, ...commandArguments) {
      const parts = commandArguments.map(encodeArgument);
      child.stdin.write(Buffer.concat([Buffer.from(`${name} `), ...parts]));
    },

    /** @returns {Promise<Float32Array[]>} */
    async readReply() {
      const chunks = [];
      let byteCount = 0;
      do {
        const {value: chunk, done} = await output.next();
        if (done) {
          throw new Error('The C++ audio core crashed');
        }
        chunks.push(chunk);
        byteCount += chunk.length;
      } while (byteCount < LENGTH_PREFIX_BYTES + chunks[0].readUInt32LE());
      return decodeArrays(Buffer.concat(chunks).subarray(LENGTH_PREFIX_BYTES));
    },

    stop: () => child.stdin.end(),
  };
}
