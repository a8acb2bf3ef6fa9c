import {STEM_TYPES_BY_SPLIT_MODE} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {STEM_APPEARANCES} from '../../../../constants/tracks';
import Icon from '../../../common/Icon';
import StemBars from '../../../common/StemBars';

const HEIGHT = 36;
const DEFAULT_SEED = '2af71';

/** Maps a hexadecimal digit of `seed` to a level from 0.35 to 1. */
function getLevel(seed, index) {
  return 0.35 + (0.65 * (parseInt(seed[index], 16) || 0)) / 15;
}

/**
 * One bar per stem of `splitMode`. A project's ID as `seed` gives it bar heights
 * of its own.
 *
 * @param {{splitMode: string, seed?: string}} props
 */
export default function ProjectArtwork({splitMode, seed = DEFAULT_SEED}) {
  const stemTypes = STEM_TYPES_BY_SPLIT_MODE[splitMode];
  if (stemTypes.length === 0) {
    return <Icon name="waveform" size={28} color={colors.textSecondary} />;
  }
  return (
    <StemBars
      height={HEIGHT}
      levels={stemTypes.map((_, index) => getLevel(seed, index))}
      barColors={stemTypes.map(type => STEM_APPEARANCES[type].color)}
    />
  );
}
