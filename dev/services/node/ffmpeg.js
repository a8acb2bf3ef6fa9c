// CommonJS, because Metro's configuration loads it without a transform.
const {execFileSync} = require('node:child_process');

/** Runs synchronously, so that it also works under Jest's fake timers. */
function runTool(tool, args) {
  return execFileSync(tool, ['-v', 'error', ...args.flat().map(String)], {
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: Infinity,
  });
}

const runFfmpeg = (...args) => runTool('ffmpeg', ['-y', ...args]);

function probeAudio(path) {
  const {streams, format} = JSON.parse(
    runTool('ffprobe', [
      ['-select_streams', 'a:0', '-show_streams', '-show_format'],
      ['-of', 'json', path],
    ]),
  );
  if (!(streams[0]?.channels > 0)) {
    throw new Error('The file has no audio stream');
  }
  return {
    container: format.format_name,
    durationMs: Number(format.duration) * 1000,
    sampleRate: Number(streams[0].sample_rate),
    channelCount: streams[0].channels,
  };
}

/** The arguments that make ffmpeg read `sourcePath` by its layout alone. */
function getPcmInputArguments(sourcePath, pcmLayout) {
  const {encoding, sampleRate, channelCount, dataOffset} = pcmLayout;
  return [
    ['-f', encoding, '-ar', sampleRate, '-ac', channelCount],
    ['-skip_initial_bytes', dataOffset, '-i', sourcePath],
    ['-af', `atrim=end_sample=${Number(pcmLayout.frameCount)}`],
  ].flat();
}

function encodeToM4a({sourcePath, pcmLayout, outputPath, bitRate}) {
  runFfmpeg(
    getPcmInputArguments(sourcePath, {...pcmLayout, encoding: 's16le'}),
    ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', bitRate],
    ['-f', 'ipod', outputPath],
  );
}

module.exports = {encodeToM4a, getPcmInputArguments, probeAudio, runFfmpeg};
