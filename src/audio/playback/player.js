import {clamp} from '../../utils/clamp';
import {LIMITER_LATENCY_FRAMES} from '../graph/limiter';
import {SILENT_LEVELS} from '../graph/meter';
import {getEffectTailMs} from '../graph/mixGraph';
import {framesToMs, msToFrames} from '../graph/units';
import {createAudioDevice} from './audioDevice';
import {createChunkReader} from './chunkReader';
import {createMonitor} from './monitor';
import {createOutput} from './output';
import {DEFAULT_PLAYBACK_SETTINGS} from './playbackSettings';
import {createPlayerState} from './playerState';
import {getStreamKey} from './streamPlan';
import {connectSystemControls} from './systemControls';
import {getTimelineFrameCount} from './trackTiming';
import {createTransport} from './transport';

// A short pause ends without waiting for the audio device to restart.
const MIN_IDLE_MS = 2000;

/**
 * Creates the player of one project. It takes audio resources on `play` or
 * `openMonitor` and gives them back on `release`, any number of times. Setters may
 * be called in any state and at the rate of a drag.
 *
 * @param {object} options
 * @param {object} options.services audioEngine, audioSession, diagnostics and
 *   fileSystem.
 * @param {number} options.sampleRate The project's.
 * @param {boolean} [options.isRecording] Accompanies a take: the session admits
 *   input, playback runs past the last track and never falls behind the audio
 *   clock, and interruptions and route changes are left to the recorder.
 */
export function createPlayer({services, sampleRate, isRecording = false}) {
  const {getState, subscribe, update, setTrackStatus} = createPlayerState();
  const chunkReader = createChunkReader({
    services,
    sampleRate,
    onTrackStatus: setTrackStatus,
  });
  const device = createAudioDevice({
    services,
    sampleRate,
    sessionMode: isRecording ? 'playAndRecord' : 'playback',
    attach,
  });
  let settings = DEFAULT_PLAYBACK_SETTINGS;
  let stoppedFrame = 0;
  let playRequest = null;

  function attach(nodes) {
    const output = createOutput(nodes);
    const controls = isRecording
      ? null
      : connectSystemControls({
          services,
          player: {play, pause, seek},
          getNowPlaying,
        });
    const transport = createTransport({
      output,
      chunkReader,
      isRecording,
      getSettings: () => settings,
      onProgress: () => controls?.handleProgress(),
      onCountInEnded: () => update({isCountingIn: false}),
      onEnded: stop,
      onError: handleFailure,
    });
    return {output, transport, controls, detach: () => controls?.disconnect()};
  }

  function getRunningTransport() {
    const transport = device.getAttachment()?.transport;
    return transport?.isRunning() ? transport : null;
  }

  const getEndFrame = () =>
    isRecording ? Infinity : getTimelineFrameCount(settings.tracks, sampleRate);
  const getPositionFrame = () =>
    getRunningTransport()?.getPosition() ?? stoppedFrame;
  const getPositionMs = () => framesToMs(getPositionFrame(), sampleRate);

  function getNowPlaying() {
    return {
      title: settings.title,
      durationMs: framesToMs(getEndFrame(), sampleRate),
      positionMs: getPositionMs(),
      speed: settings.practice.speed,
      isPlaying: getState().isPlaying,
    };
  }

  function publishState(changes) {
    update(changes);
    device.getAttachment()?.controls?.updateLockScreen();
  }

  /** Resolves once playback is scheduled; rejects if the system refuses audio. */
  async function play({countIn = false} = {}) {
    if (playRequest) {
      return;
    }
    const request = {};
    playRequest = request;
    if (!settings.loop && stoppedFrame >= getEndFrame()) {
      stoppedFrame = 0;
    }
    update({isPlaying: true, isCountingIn: countIn});
    try {
      const {output, transport} = await device.acquire();
      await output.setTracks(settings.tracks);
      if (playRequest === request) {
        output.setMuted(false);
        await transport.start({positionFrame: stoppedFrame, countIn});
        publishState({});
      } else if (!playRequest) {
        // Paused while the device was opening, so nothing has idled it yet.
        stop();
      }
    } catch (error) {
      pause();
      throw error;
    }
  }

  /** Rendering lasts until the effects decay, so no old echo follows a seek. */
  function stop() {
    stoppedFrame = getPositionFrame();
    playRequest = null;
    getRunningTransport()?.stop();
    const tailMs = Math.max(0, ...settings.tracks.map(getEffectTailMs));
    if (!isRecording) {
      device.suspendAfter(MIN_IDLE_MS + tailMs);
    }
    publishState({isPlaying: false, isCountingIn: false});
  }

  function pause() {
    device.getAttachment()?.output.setMuted(true);
    if (playRequest) {
      stop();
    }
  }

  function handleFailure(error) {
    pause();
    services.diagnostics.reportError(error);
  }

  function seek(positionMs) {
    stoppedFrame = clamp(msToFrames(positionMs, sampleRate), 0, getEndFrame());
    getRunningTransport()
      ?.start({positionFrame: stoppedFrame, countIn: false})
      .catch(handleFailure);
    publishState({isCountingIn: false});
  }

  function changeSettings(changes) {
    const previousKey = getStreamKey(settings, sampleRate);
    settings = {...settings, ...changes};
    if (getStreamKey(settings, sampleRate) !== previousKey) {
      getRunningTransport()?.reload().catch(handleFailure);
      device.getAttachment()?.controls?.updateLockScreen();
    }
  }

  function setTracks(tracks) {
    tracks
      .filter(track => !settings.tracks.some(({id}) => id === track.id))
      .forEach(chunkReader.checkTrack);
    device.getAttachment()?.output.setTracks(tracks).catch(handleFailure);
    changeSettings({tracks});
  }

  function setMetronome(metronome) {
    changeSettings({metronome});
    getRunningTransport()?.rescheduleBeats();
  }

  /**
   * Relates the two clocks: the timeline position `positionMs` leaves the graph at
   * `contextTime`, in seconds. Null until `play` resolves.
   */
  function getClockReference() {
    const anchor = getRunningTransport()?.getAnchor();
    if (!anchor) {
      return null;
    }
    return {
      positionMs: framesToMs(anchor.positionFrame, sampleRate),
      contextTime: (anchor.contextFrame + LIMITER_LATENCY_FRAMES) / sampleRate,
    };
  }

  return {
    getState,
    /** The listener is also called after a seek. */
    subscribe,
    getPositionMs,
    getClockReference,
    /** @returns {import('../graph/meter').MeterLevels} Before the limiter. */
    getMeterLevels: () =>
      getRunningTransport()
        ? device.getAttachment().output.readLevels()
        : SILENT_LEVELS,
    setTracks,
    setMetronome,
    setLoop: loop => changeSettings({loop}),
    setPractice: practice => changeSettings({practice}),
    setTitle: title => changeSettings({title}),
    play,
    pause,
    seek,
    openMonitor: async () => createMonitor((await device.acquire()).output),

    /** Keeps the position and settings. Never rejects. */
    release() {
      pause();
      return device.release();
    },
  };
}
