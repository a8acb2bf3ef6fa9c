import {scheduleRamp} from './automation';
import {BLOCK_FRAMES, msToFrames} from './units';

const CROSSFADE_MS = 30;
// Changes closer together than this are a drag. Only its last value is built,
// because one delay cascade can allocate tens of megabytes.
const DEBOUNCE_MS = 120;

/**
 * @typedef {object} Effect
 * @property {object} output A Gain at unity, fed from the input it was built on.
 * @property {object[]} delays Its DelayNodes.
 *
 * @typedef {(input: object) => Effect} EffectBuilder
 */

/**
 * Holds at most one effect between `input` and `output`, and replaces it by a
 * crossfade. It serves settings that cannot glide: filter types and delay times.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 */
export function createEffectSlot(nodes, input, output) {
  const crossfadeFrames = msToFrames(CROSSFADE_MS, nodes.sampleRate);
  const debounceFrames = msToFrames(DEBOUNCE_MS, nodes.sampleRate);
  let selection = null;
  let active = null;

  function connectSelection(entryGain) {
    if (!selection.buildEffect) {
      return null;
    }
    const entry = input.connect(nodes.createGain(entryGain));
    const effect = selection.buildEffect(entry);
    effect.output.connect(output);
    return {entry, effect};
  }

  function retire({entry, effect}, fade) {
    scheduleRamp(nodes, effect.output, {...fade, from: 1, to: 0});
    // A native Delay is freed only after it has rendered its whole tail, so the
    // tail is cut to nothing and the output stays connected.
    effect.delays.forEach(({delayTime}) =>
      delayTime.setValueAtTime(0, nodes.toSeconds(fade.endFrame)),
    );
    nodes.scheduleCallback(fade.endFrame + 2 * BLOCK_FRAMES, () =>
      input.disconnect(entry),
    );
  }

  function crossfadeToSelection() {
    const previous = active;
    active = connectSelection(0);
    const startFrame = nodes.getNextFrame();
    const fade = {startFrame, endFrame: startFrame + crossfadeFrames};
    if (active) {
      // Fading the entry, not the exit, also smooths the onset of each echo.
      scheduleRamp(nodes, active.entry, {...fade, from: 0, to: 1});
    }
    if (previous) {
      retire(previous, fade);
    }
  }

  /**
   * @param {unknown} key The effect is rebuilt only when this changes.
   * @param {EffectBuilder | null} buildEffect Null leaves the slot silent.
   */
  function select(key, buildEffect) {
    if (selection && selection.key === key) {
      selection.buildEffect = buildEffect;
      return;
    }
    const previous = selection;
    const next = {key, buildEffect, frame: nodes.getCurrentFrame()};
    selection = next;
    if (!previous) {
      active = connectSelection(1);
    } else if (next.frame - previous.frame >= debounceFrames) {
      crossfadeToSelection();
    } else {
      nodes.scheduleCallback(next.frame + debounceFrames, () => {
        if (selection === next) {
          crossfadeToSelection();
        }
      });
    }
  }

  return {select, getEffect: () => active?.effect};
}
