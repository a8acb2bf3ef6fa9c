/** Whether a mic model, reverb or delay changes the track's sound. */
export function hasAudibleEffects({micModelId, reverbMix, delayMix}) {
  return micModelId !== null || reverbMix > 0 || delayMix > 0;
}
