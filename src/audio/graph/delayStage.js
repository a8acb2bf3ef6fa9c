// A feedback cycle is silent on the native engine, so the repeats come from a
// feed-forward cascade: stage n adds a copy of all earlier echoes, delayed by 2ⁿ
// delay times and scaled by feedback^(2ⁿ). Each stage doubles the echo count.
import {createFader} from './automation';
import {createEffectSlot} from './effectSlot';
import {dbToGain, getEqualPowerGains, msToFrames} from './units';

const QUIETEST_ECHO_GAIN = dbToGain(-60);
// At the highest feedback, 64 echoes reach -58 dB; more would double the memory.
const MAX_ECHO_COUNT = 64;

function getEchoCount(delayFeedback) {
  const repeatCount = Math.floor(
    Math.log(QUIETEST_ECHO_GAIN) / Math.log(delayFeedback / 100),
  );
  return Math.min(MAX_ECHO_COUNT, 1 + repeatCount);
}

export function getDelayTailMs({delayMix, delayMs, delayFeedback}) {
  return delayMix === 0 ? 0 : delayMs * getEchoCount(delayFeedback);
}

function buildCascade(nodes, input, {delayFrames, stageCount, feedback}) {
  const delays = [input.connect(nodes.createDelay(delayFrames))];
  const faders = [];
  let output = delays[0].connect(nodes.createGain());
  for (let stage = 0; stage < stageCount; stage++) {
    const delay = nodes.createDelay(delayFrames * 2 ** stage);
    const fader = createFader(nodes);
    const sum = output.connect(nodes.createGain());
    output.connect(delay).connect(fader.node).connect(sum);
    delays.push(delay);
    faders.push(fader);
    output = sum;
  }

  const setFeedback = gain =>
    faders.forEach((fader, stage) => fader.setGain(gain ** (2 ** stage)));
  setFeedback(feedback);
  return {output, delays, setFeedback};
}

/** @returns {import('./trackStrip').Stage} */
export function createDelayStage(nodes, input) {
  const dry = createFader(nodes);
  const wet = createFader(nodes);
  const output = input.connect(dry.node).connect(nodes.createGain());
  wet.node.connect(output);
  const slot = createEffectSlot(nodes, input, wet.node);

  function update({delayMix, delayMs, delayFeedback}) {
    const [dryGain, wetGain] = getEqualPowerGains(delayMix / 100);
    dry.setGain(dryGain);
    wet.setGain(wetGain);
    if (delayMix === 0) {
      slot.select(null, null);
      return;
    }
    const delayFrames = msToFrames(delayMs, nodes.sampleRate);
    const stageCount = Math.ceil(Math.log2(getEchoCount(delayFeedback)));
    const feedback = delayFeedback / 100;
    slot.select(`${delayFrames}/${stageCount}`, entry =>
      buildCascade(nodes, entry, {delayFrames, stageCount, feedback}),
    );
    slot.getEffect()?.setFeedback(feedback);
  }

  return {output, update};
}
