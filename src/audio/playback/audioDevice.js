import {createSerialQueue} from '../../utils/serialQueue';
import {createNodeFactory} from '../graph/nodeFactory';
import {msToFrames} from '../graph/units';

// All players share one audio session, and the native engine runs these calls on a
// thread pool in no fixed order.
const runInOrder = createSerialQueue();

/**
 * Manages the audio session and one real-time context, with whatever `attach`
 * builds on that context.
 *
 * @template {{detach: () => void}} Attachment
 * @param {object} options
 * @param {'playback' | 'playAndRecord'} options.sessionMode
 * @param {(nodes: import('../graph/nodeFactory').NodeFactory) => Attachment} options.attach
 */
export function createAudioDevice({services, sampleRate, sessionMode, attach}) {
  const {audioEngine, audioSession, diagnostics} = services;
  let nodes = null;
  let attachment = null;
  let idleRequest = null;

  async function open() {
    await audioSession.activate(sessionMode);
    if (!nodes) {
      const context = audioEngine.createContext(sampleRate);
      nodes = createNodeFactory(audioEngine, context);
      attachment = attach(nodes);
    }
    await nodes.context.resume();
    return attachment;
  }

  async function close() {
    if (nodes) {
      const {context} = nodes;
      attachment.detach();
      nodes = null;
      attachment = null;
      await context.close();
      await audioSession.deactivate();
    }
  }

  return {
    /** @returns {Attachment | null} */
    getAttachment: () => attachment,

    /** @returns {Promise<Attachment>} Once the context is rendering. */
    acquire() {
      idleRequest = null;
      return runInOrder(open);
    },

    release() {
      idleRequest = null;
      return runInOrder(close).catch(diagnostics.reportError);
    },

    /** Stops rendering after `delayMs`, unless the device is acquired again. */
    suspendAfter(delayMs) {
      const request = {};
      idleRequest = request;
      const delayFrames = msToFrames(delayMs, sampleRate);
      nodes?.scheduleCallback(nodes.getCurrentFrame() + delayFrames, () => {
        if (idleRequest === request) {
          runInOrder(() => nodes.context.suspend()).catch(
            diagnostics.reportError,
          );
        }
      });
    },
  };
}
