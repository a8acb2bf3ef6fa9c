// Checks as much of the two phone builds as is possible without Xcode and the
// Android SDK. It compiles no Kotlin, Swift or Objective-C.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join, relative, resolve, sep} from 'node:path';

const ROOT = resolve(import.meta.dirname, '..');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'server'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** How to find the module's methods in its generated and its written source. */
const MODULE_SOURCES = {
  ios: {
    generatedName: 'TakeapartSpecs-generated.mm',
    generatedPattern: /methodMap_\["(\w+)"\]/g,
    path: 'ios/AudioSupport/RCTAudioSupport.mm',
    getDeclaration: name => `- (void)${name}:`,
  },
  android: {
    generatedName: 'NativeAudioSupportSpec.java',
    generatedPattern: /abstract void (\w+)\(/g,
    path: 'android/app/src/main/java/com/takeapart/audio/AudioSupportModule.kt',
    getDeclaration: name => `override fun ${name}(`,
  },
};

const readText = path => fs.readFileSync(resolve(ROOT, path), 'utf8');

const runCommand = (command, args) =>
  execFileSync(command, args, {cwd: ROOT, encoding: 'utf8', stdio: 'pipe'});

const runReactNative = (...args) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args.flat(),
  ]);

function checkAutolinking(platform) {
  const linked = JSON.parse(runReactNative('config', '--platform', platform));
  const {dependencies} = JSON.parse(readText('package.json'));
  const nativeNames = Object.keys(dependencies).filter(name =>
    fs.existsSync(join(ROOT, 'node_modules', name, 'android')),
  );
  for (const name of nativeNames) {
    assert(
      linked.dependencies[name]?.platforms[platform],
      `${name} is not autolinked`,
    );
  }
  return `${nativeNames.length} libraries autolinked`;
}

function checkCodegen(platform, outputDirectory) {
  runReactNative(
    ['codegen', '--platform', platform],
    ['--outputPath', outputDirectory],
  );
  const source = MODULE_SOURCES[platform];
  const generatedPath = fs
    .readdirSync(outputDirectory, {recursive: true})
    .find(path => basename(path) === source.generatedName);
  assert(generatedPath, `Codegen wrote no ${source.generatedName}`);
  const generated = readText(join(outputDirectory, generatedPath));
  const methods = [...generated.matchAll(source.generatedPattern)];
  assert(methods.length > 0, `${source.generatedName} declares no method`);
  for (const [, name] of methods) {
    assert(
      readText(source.path).includes(source.getDeclaration(name)),
      `${source.path} does not implement ${name}`,
    );
  }
  return `${methods.length} generated methods implemented`;
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, 'index.bundle');
  runReactNative(
    ['bundle', '--platform', platform, '--entry-file', 'index.js'],
    // As in a release build, where Hermes makes minifying redundant.
    ['--dev', 'false', '--minify', 'false'],
    ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  );
  const {sources} = JSON.parse(readText(`${bundlePath}.map`));
  const paths = sources.map(path => relative(ROOT, path));
  assert(paths.includes('index.js'), 'The source map does not list index.js');
  assert.deepEqual(
    paths.filter(path => DEVELOPMENT_DIRECTORIES.includes(path.split(sep)[0])),
    [],
  );
  return `${paths.length} modules bundled, none from ${DEVELOPMENT_DIRECTORIES.join(', ')}`;
}

function checkBytecode(platform, outputDirectory) {
  const compilerPath = join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  runCommand(compilerPath, [
    ...['-O', '-w', '-emit-binary', '-out', bytecodePath],
    join(outputDirectory, 'index.bundle'),
  ]);
  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  return `${megabytes.toFixed(1)} MB of Hermes bytecode compiled`;
}

const CHECKS = [checkAutolinking, checkCodegen, checkBundle, checkBytecode];

for (const platform of PLATFORMS) {
  const outputDirectory = fs.mkdtempSync(join(tmpdir(), 'takeapart-'));
  try {
    for (const check of CHECKS) {
      console.log(`${platform}: ${check(platform, outputDirectory)}`);
    }
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}
