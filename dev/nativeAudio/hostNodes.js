// The JSI host objects behind the library's node classes, forwarding to the core.

// In the order of the core's enums.
const CHANNEL_COUNT_MODES = ['max', 'clamped-max', 'explicit'];
const CHANNEL_INTERPRETATIONS = ['speakers', 'discrete'];
const FILTER_TYPES = [
  'lowpass',
  'highpass',
  'bandpass',
  'lowshelf',
  'highshelf',
  'peaking',
];

const AUTOMATION_METHODS = [
  'setValueAtTime',
  'linearRampToValueAtTime',
  'setTargetAtTime',
  'cancelScheduledValues',
];

/** The native registry of event listeners, by ID. The ID 0 means none. */
export const eventListeners = new Map();

const encodeChannelOptions = ({
  channelCount = 2,
  channelCountMode = 'max',
  channelInterpretation = 'speakers',
}) => [
  channelCount,
  CHANNEL_COUNT_MODES.indexOf(channelCountMode),
  CHANNEL_INTERPRETATIONS.indexOf(channelInterpretation),
];

const encodeBuffer = ({channels, length}) => [
  channels.length,
  length,
  ...channels,
];

/**
 * Returns the node factory methods of a host context.
 *
 * @param {Function} send Sends an audio event, such as automation, to the core.
 * @param {Function} sendGraphChange Sends a node creation or a connection.
 */
export function createHostNodeFactories(send, sendGraphChange) {
  let lastId = 0;

  function createNode(command, ...commandArguments) {
    const id = ++lastId;
    sendGraphChange(command, id, ...commandArguments);
    return {
      id,
      connect: target =>
        sendGraphChange(
          target.isParam ? 'connectParam' : 'connect',
          id,
          target.id,
        ),
      disconnect: target => sendGraphChange('disconnect', id, target.id),
    };
  }

  function createParam(id, initialValue, sendEvent = send) {
    const param = {
      id,
      isParam: true,
      checkCurveExclusion: () => ({status: 'success'}),
      get value() {
        return initialValue;
      },
      set value(value) {
        sendEvent('setValue', id, value);
      },
    };
    for (const method of AUTOMATION_METHODS) {
      param[method] = (...values) => sendEvent(method, id, ...values);
    }
    return param;
  }

  /** Keeps the value given to its node's constructor, but its events still count. */
  const createFixedParam = () => createParam(0, 0, () => send('ignore', 0));

  function createSource(command, ...commandArguments) {
    const node = createNode(command, ...commandArguments);
    const source = {
      ...node,
      offset: createFixedParam(),
      detune: createFixedParam(),
      playbackRate: createFixedParam(),
      start: (time, offset = 0) => send('start', node.id, time, offset),
      stop: time => send('stop', node.id, time),
    };
    let listenerId = 0;
    return Object.defineProperty(source, 'onEnded', {
      set(nextId) {
        eventListeners.delete(listenerId);
        listenerId = Number(nextId);
        send('setOnEnded', node.id, listenerId);
      },
    });
  }

  return {
    createGain({gain = 1, ...options}) {
      const node = createNode(
        'createGain',
        ...encodeChannelOptions(options),
        gain,
      );
      return {...node, gain: createParam(node.id, gain)};
    },

    createDelay({delayTime, maxDelayTime, ...options}) {
      const node = createNode(
        'createDelay',
        ...encodeChannelOptions(options),
        delayTime,
        maxDelayTime,
      );
      return {...node, delayTime: createParam(node.id, delayTime)};
    },

    createBiquadFilter: ({type, frequency, Q = 1, gain = 0, ...options}) => ({
      ...createNode(
        'createBiquadFilter',
        ...encodeChannelOptions(options),
        FILTER_TYPES.indexOf(type),
        frequency,
        Q,
        gain,
      ),
      frequency: createFixedParam(),
      detune: createFixedParam(),
      Q: createFixedParam(),
      gain: createFixedParam(),
    }),

    createIIRFilter: ({feedforward, feedback}) =>
      createNode(
        'createIIRFilter',
        Float32Array.from(feedforward),
        Float32Array.from(feedback),
      ),

    createWaveShaper() {
      const node = createNode('createWaveShaper');
      return {...node, setCurve: curve => send('setCurve', node.id, curve)};
    },

    createConvolver() {
      const node = createNode('createConvolver');
      const setBuffer = buffer =>
        send('setImpulseResponse', node.id, ...encodeBuffer(buffer));
      return {...node, setBuffer};
    },

    createAnalyser() {
      const node = createNode('createAnalyser');
      return Object.defineProperty(node, 'fftSize', {
        set(size) {
          send('setFftSize', node.id, size);
        },
      });
    },

    createConstantSource: ({offset = 1}) =>
      createSource('createConstantSource', offset),

    createBufferSource() {
      const source = createSource('createBufferSource');
      source.setBuffer = buffer =>
        send('setSourceBuffer', source.id, ...encodeBuffer(buffer));
      return source;
    },

    createBufferQueueSource({
      pitchCorrection = false,
      playbackRate = 1,
      detune = 0,
    }) {
      const source = createSource(
        'createBufferQueueSource',
        pitchCorrection,
        playbackRate,
        detune,
      );
      source.enqueueBuffer = buffer =>
        send(
          'enqueueBuffer',
          source.id,
          pitchCorrection,
          ...encodeBuffer(buffer),
        );
      return source;
    },
  };
}
