/**
 * Codegen generates the module's Java and Objective-C++ interfaces from the
 * Flow annotations in this file.
 *
 * @flow
 */
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type PcmLayout = {
  encoding: string,
  sampleRate: number,
  channelCount: number,
  bytesPerFrame: number,
  dataOffset: number,
  frameCount: number,
};

export type DecodeOptions = {
  sourcePath: string,
  /** If set, samples are read directly and no platform decoder is involved. */
  pcmLayout?: PcmLayout,
  /** If absent, no audio is written. */
  outputPath?: string,
  /** If absent, no peaks are written. */
  peaksPath?: string,
  /** If absent, the source's rate is kept. */
  sampleRate?: number,
  /** Output continues in `<outputPath>.1` and so on after this much data. */
  maxSegmentBytes: number,
  /** Keeps the output out of iOS backups. On Android all backup is off. */
  isExcludedFromBackup?: boolean,
};

export type AudioRoute = {
  /** "speaker", "headphones" (wired or USB), "bluetooth" or "other". */
  output: string,
  inputLatencyMs: number,
  outputLatencyMs: number,
};

export type TaskProgress = {taskId: number, fraction: number};

export interface Spec extends TurboModule {
  /** Rejects if the platform finds no audio in the file. */
  probe(path: string): Promise<{durationMs: number, isDecodable: boolean}>;

  /**
   * Writes 16-bit mono or stereo WAV; more channels are mixed to stereo.
   * Rejects with the code "decode_failed", "write_failed" or "cancelled".
   */
  decodeToWav(
    taskId: number,
    options: DecodeOptions,
  ): Promise<{channelCount: number, frameCount: number}>;

  /** Encodes 16-bit little-endian samples as AAC-LC. */
  encodeToM4a(
    taskId: number,
    sourcePath: string,
    pcmLayout: PcmLayout,
    outputPath: string,
    bitRate: number,
  ): Promise<void>;

  /** Makes the task reject after its current block, with its files closed. */
  cancelTask(taskId: number): void;

  getAudioRoute(): Promise<AudioRoute>;

  /** Resolves with false if the package cannot take the file; always on iOS. */
  sendFileToPackage(
    path: string,
    mimeType: string,
    packageName: string,
  ): Promise<boolean>;

  +onTaskProgress: CodegenTypes.EventEmitter<TaskProgress>;

  /** Fires when an audio device is connected or disconnected. */
  +onRouteChange: CodegenTypes.EventEmitter<AudioRoute>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('AudioSupport'): Spec);
