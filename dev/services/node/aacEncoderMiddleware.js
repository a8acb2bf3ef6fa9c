// Chromium has no AAC encoder on Linux, so the preview's audioCodec posts its
// WAV file to the development server, which runs ffmpeg.
const {mkdtemp, readFile, rm, writeFile} = require('node:fs/promises');
const {tmpdir} = require('node:os');
const {join} = require('node:path');

const {encodeToM4a} = require('./ffmpeg');

async function encodeRequestBody(request, searchParams) {
  const {bitRate, ...pcmLayout} = Object.fromEntries(
    [...searchParams].map(([name, value]) => [name, Number(value)]),
  );
  const directory = await mkdtemp(join(tmpdir(), 'takeapart-'));
  const sourcePath = join(directory, 'source.wav');
  const outputPath = join(directory, 'output.m4a');
  try {
    await writeFile(sourcePath, request);
    encodeToM4a({sourcePath, pcmLayout, outputPath, bitRate});
    return await readFile(outputPath);
  } finally {
    await rm(directory, {recursive: true});
  }
}

function aacEncoderMiddleware(request, response, next) {
  const [pathname, query] = request.url.split('?');
  if (request.method !== 'POST' || pathname !== '/encode-aac') {
    next();
    return;
  }
  encodeRequestBody(request, new URLSearchParams(query)).then(
    bytes => response.end(bytes),
    error => response.writeHead(500).end(error.message),
  );
}

module.exports = {aacEncoderMiddleware};
