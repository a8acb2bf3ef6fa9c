import {StopReason} from '../../constants/recording';
import {framesToMs} from '../graph/units';
import {createAlignment} from './alignment';
import {findReachedLimit} from './limits';
import {getCapturePath} from './takeFiles';

const LIMIT_CHECK_INTERVAL_MS = 2000;

/**
 * Captures one take to its file while the player accompanies it.
 *
 * @param {object} options
 * @param {import('./takeFiles').Take} options.take
 * @param {(samples: Float32Array, elapsedMs: number) => void} options.onProgress
 * @param {(changes: object) => void} options.onTakeChanged
 */
export function createTakeCapture({
  services,
  player,
  input,
  take,
  onProgress,
  onTakeChanged,
}) {
  const {audioSession, diagnostics, fileSystem} = services;
  const {sampleRate} = take;
  let {preRollMs} = take;
  let frameCount = 0;
  let nextLimitCheckMs = LIMIT_CHECK_INTERVAL_MS;
  let alignBlock = null;
  let clockReference = null;
  let isStopped = false;
  let resolveStopReason;
  const stopReason = new Promise(resolve => {
    resolveStopReason = resolve;
  });

  function stop(reason) {
    // Android continues on the new device at the old device's sample rate, so
    // whatever reaches the file from now on can have the wrong pitch.
    if (!isStopped && reason === StopReason.RouteChange) {
      onTakeChanged({maxFrameCount: frameCount});
    }
    isStopped = true;
    resolveStopReason(reason);
  }

  function handleFailure(error) {
    diagnostics.reportError(error);
    stop(StopReason.Failure);
  }

  async function startPlayback() {
    // iOS reports the input latency only while the input is open.
    alignBlock = createAlignment(take, await audioSession.getRoute());
    if (!isStopped) {
      player.seek(take.startMs);
      await player.play({countIn: take.hasCountIn});
    }
  }

  async function enforceLimits() {
    nextLimitCheckMs += LIMIT_CHECK_INTERVAL_MS;
    const reason = await findReachedLimit(fileSystem, {frameCount, sampleRate});
    if (reason) {
      stop(reason);
    }
  }

  function publishAlignment(samples, alignment) {
    if (alignment.preRollMs !== preRollMs) {
      preRollMs = alignment.preRollMs;
      onTakeChanged({preRollMs});
    }
    onProgress(samples, alignment.elapsedMs);
  }

  function handleBlock({samples, contextTime}) {
    if (isStopped) {
      return;
    }
    // The mix waits for the microphone, so that a slow start cuts off no note.
    if (frameCount === 0) {
      startPlayback().catch(handleFailure);
    }
    frameCount += samples.length;
    const capturedMs = framesToMs(frameCount, sampleRate);
    if (capturedMs >= nextLimitCheckMs) {
      enforceLimits().catch(diagnostics.reportError);
    }
    clockReference ??= player.getClockReference();
    if (clockReference) {
      const alignment = alignBlock({capturedMs, contextTime, clockReference});
      publishAlignment(samples, alignment);
    }
  }

  return {
    stop,

    /** Resolves with a StopReason, and leaves `input` open. Never rejects. */
    async run() {
      await input
        .open({
          filePath: getCapturePath(take),
          onBlock: handleBlock,
          onStopRequest: () => stop(StopReason.Requested),
          onError: handleFailure,
        })
        .catch(handleFailure);
      return stopReason;
    },
  };
}
