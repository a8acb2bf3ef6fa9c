import {colors} from '../../../../constants/theme';
import {hasAudibleEffects} from '../../../../utils/mixer/effects';
import LaneButton from './LaneButton';

export default function LaneButtons({track, editor, onOpenEffects}) {
  const {name, muted, solo} = track;
  const hasEffects = hasAudibleEffects(track);
  return (
    <>
      <LaneButton
        text="M"
        role="switch"
        aria-label={`Mute ${name}`}
        aria-checked={muted}
        fillColor={muted && colors.danger}
        onPress={() => editor.editTrack(track, 'mute', {muted: !muted})}
      />
      <LaneButton
        text="S"
        role="switch"
        aria-label={`Solo ${name}`}
        aria-checked={solo}
        fillColor={solo && colors.warning}
        onPress={() => editor.editTrack(track, 'solo', {solo: !solo})}
      />
      <LaneButton
        text="FX"
        aria-label={hasEffects ? `${name} FX, on` : `${name} FX`}
        outlineColor={hasEffects && colors.accent}
        onPress={onOpenEffects}
      />
    </>
  );
}
