import {RecordingPhase, StopReason} from '../../constants/recording';
import {createInput} from './input';
import {hasSpaceToRecord} from './limits';
import {createSessionState} from './sessionState';
import {createTakeCapture} from './takeCapture';

/**
 * @typedef {object} TakeStore Persists one take, so that it survives a crash.
 * @property {() => Promise<void>} add Resolves once the take is on disk.
 * @property {(changes: object) => void} update
 * @property {() => Promise<object | null>} save Null if the take is discarded.
 */

/**
 * Creates the state machine of the Record screen. It holds the microphone and the
 * audio device in every phase but `Idle`.
 *
 * @param {object} options
 * @param {object} options.services
 * @param {object} options.player Created with `isRecording`.
 * @param {number} options.sampleRate
 */
export function createRecordingSession({services, player, sampleRate}) {
  const {audioSession, diagnostics, fileSystem} = services;
  const {getState, subscribe, update, reset, addBlock} = createSessionState();
  const input = createInput({services, player, sampleRate});
  let capture = null;

  const isArmed = () => getState().phase === RecordingPhase.Armed;

  async function disarm() {
    if (isArmed()) {
      reset(RecordingPhase.Idle);
      await input.close();
    }
  }

  function handleArmedFailure(error) {
    diagnostics.reportError(error);
    return disarm();
  }

  /** Starts the meter and monitoring. Resolves with whether the input opened. */
  async function arm() {
    reset(RecordingPhase.Armed);
    try {
      await input.open({
        onBlock: ({samples}) => isArmed() && addBlock(samples),
        onError: handleArmedFailure,
      });
      return true;
    } catch (error) {
      await handleArmedFailure(error);
      return false;
    }
  }

  /** Ends a take, which `record` then saves, or disarms. */
  function stop(reason) {
    capture?.stop(reason);
    disarm();
  }

  function getRunningPhase({hasCountIn}, elapsedMs) {
    return hasCountIn && elapsedMs < 0
      ? RecordingPhase.CountIn
      : RecordingPhase.Recording;
  }

  async function captureAndSave(takeStore) {
    if (!(await hasSpaceToRecord(fileSystem))) {
      return {stopReason: StopReason.LowStorage, savedTake: null};
    }
    await takeStore.add();
    const stopReason = await capture.run();
    update({phase: RecordingPhase.Saving});
    await input.close();
    return {stopReason, savedTake: await takeStore.save()};
  }

  /**
   * Records until something stops the take, then saves it. Call it when idle or
   * armed. Rejects if the file system or `takeStore` does.
   *
   * @param {import('./takeFiles').Take} take
   * @param {TakeStore} takeStore
   * @returns {Promise<{stopReason: string, savedTake: object | null}>}
   */
  async function record(take, takeStore) {
    reset(RecordingPhase.Starting);
    capture = createTakeCapture({
      services,
      player,
      input,
      take,
      onProgress: (samples, elapsedMs) =>
        addBlock(samples, {elapsedMs, phase: getRunningPhase(take, elapsedMs)}),
      onTakeChanged: takeStore.update,
    });
    try {
      return await captureAndSave(takeStore);
    } finally {
      capture = null;
      await input.close();
      reset(RecordingPhase.Idle);
    }
  }

  /** Reacts to calls and route changes until the returned function is called. */
  function observeSystem() {
    const subscriptions = [
      audioSession.onInterruption(() => stop(StopReason.Interruption)),
      // An armed input restarts, because the new device can have another format.
      audioSession.onRouteChange(() =>
        isArmed() ? arm() : stop(StopReason.RouteChange),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    getState,
    subscribe,
    hasTake: () => capture !== null,
    setMonitoring: input.setMonitoring,
    arm,
    disarm,
    record,
    stop,
    observeSystem,
  };
}
