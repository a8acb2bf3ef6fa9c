import {getMicProfile} from '../micModels';
import {createEffectSlot} from './effectSlot';
import {dbToGain} from './units';

// Biquads, because a native Convolver costs four threads and errs near Nyquist.
function buildEqualizer(nodes, input, micModelId) {
  const {filters, trimDb} = getMicProfile(micModelId, nodes.sampleRate);
  const output = filters
    .reduce(
      (node, filter) => node.connect(nodes.createBiquad(filter)),
      input.connect(nodes.createGain(dbToGain(trimDb))),
    )
    .connect(nodes.createGain());
  return {output, delays: []};
}

/** @returns {import('./trackStrip').Stage} */
export function createMicStage(nodes, input) {
  const output = nodes.createGain();
  const slot = createEffectSlot(nodes, input, output);

  function update({micModelId}) {
    slot.select(micModelId, entry => buildEqualizer(nodes, entry, micModelId));
  }

  return {output, update};
}
