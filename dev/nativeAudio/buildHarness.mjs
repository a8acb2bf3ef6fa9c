import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, renameSync} from 'node:fs';
import {join} from 'node:path';

const HARNESS_DIRECTORY = import.meta.dirname;
const ROOT_DIRECTORY = join(HARNESS_DIRECTORY, '../..');
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache/native-audio');
const PACKAGE_DIRECTORY = join(
  ROOT_DIRECTORY,
  'node_modules/react-native-audio-api',
);
const CORE_DIRECTORY = join(PACKAGE_DIRECTORY, 'common/cpp/audioapi');

/** The unmodified sources behind the nodes that the app uses. */
const CORE_SOURCES = [
  'core/AudioNode',
  'core/AudioParam',
  'core/BaseAudioContext',
  'core/analysis/AnalyserNode',
  'core/destinations/AudioDestinationNode',
  'core/effects/BiquadFilterNode',
  'core/effects/ConvolverNode',
  'core/effects/DelayNode',
  'core/effects/GainNode',
  'core/effects/IIRFilterNode',
  'core/effects/WaveShaperNode',
  'core/sources/AudioBufferBaseSourceNode',
  'core/sources/AudioBufferQueueSourceNode',
  'core/sources/AudioBufferSourceNode',
  'core/sources/AudioScheduledSourceNode',
  'core/sources/ConstantSourceNode',
  // The graph manager tests for these two types.
  'core/sources/AudioFileSourceNode',
  'core/sources/MediaElementAudioSourceNode',
  'core/utils/AudioGraphManager',
  'core/utils/buffer/BufferProcessorBase',
  'core/utils/buffer/QueueBufferProcessor',
  'core/utils/buffer/SingleBufferProcessor',
  'core/utils/param/ParamRenderQueue',
  'dsp/Convolver',
  'dsp/FFT',
  'dsp/VectorMath',
  'dsp/WaveShaper',
  'dsp/WsolaTimeStretcher',
  'utils/events/PositionChangedDispatcher',
];

const COMPILER_ARGUMENTS = [
  '-std=c++20',
  '-O1',
  '-w',
  '-pthread',
  '-DRN_AUDIO_API_TEST=1',
  '-DRN_AUDIO_API_FFMPEG_DISABLED=1',
  `-I${join(PACKAGE_DIRECTORY, 'common/cpp')}`,
  `-I${join(ROOT_DIRECTORY, 'node_modules/react-native/ReactCommon/jsi')}`,
  `-I${join(ROOT_DIRECTORY, 'node_modules/react-native/ReactCommon/callinvoker')}`,
  `-I${join(HARNESS_DIRECTORY, 'include')}`,
  // Drops the context's factory methods for the nodes that are not compiled.
  '-ffunction-sections',
  '-fdata-sections',
  '-Wl,--gc-sections',
  // One translation unit parses the shared headers once.
  ...CORE_SOURCES.flatMap(source => [
    '-include',
    join(CORE_DIRECTORY, `${source}.cpp`),
  ]),
  '-include',
  join(CORE_DIRECTORY, 'libs/pffft/pffft.c'),
  join(HARNESS_DIRECTORY, 'harness.cpp'),
];

/** Returns the path of the harness, compiling it unless it is cached. */
export function buildHarness() {
  const hash = createHash('sha256')
    .update(COMPILER_ARGUMENTS.join(' '))
    .update(readFileSync(join(HARNESS_DIRECTORY, 'harness.cpp')))
    .update(readFileSync(join(PACKAGE_DIRECTORY, 'package.json')))
    .digest('hex');
  const path = join(CACHE_DIRECTORY, `harness-${hash.slice(0, 16)}`);
  if (!existsSync(path)) {
    console.log("Compiling react-native-audio-api's C++ core with g++");
    mkdirSync(CACHE_DIRECTORY, {recursive: true});
    execFileSync('g++', [...COMPILER_ARGUMENTS, '-o', `${path}.tmp`], {
      stdio: 'inherit',
    });
    renameSync(`${path}.tmp`, path);
  }
  return path;
}
