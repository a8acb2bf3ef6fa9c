/** Whether playback differs from the original speed or pitch. */
export const isPracticing = ({speed, pitchSemitones}) =>
  speed !== 1 || pitchSemitones !== 0;
