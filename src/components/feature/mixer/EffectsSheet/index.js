import SectionTitle from '../../../common/SectionTitle';
import Sheet from '../../../common/Sheet';
import {DEFAULT_EFFECTS} from '../../../../constants/mix';
import {getTrackAppearance} from '../../../../constants/tracks';
import {formatMilliseconds} from '../../../../utils/mixer/format';
import {
  DELAY_FEEDBACK_SCALE,
  DELAY_TIME_SCALE,
} from '../../../../utils/mixer/scales';
import MicModelPicker from '../../MicModelPicker';
import SheetCard from '../SheetCard';
import SheetHeader from '../SheetHeader';
import EffectSlider from './EffectSlider';

/** The Track FX sheet: mic model, reverb and delay. */
export default function EffectsSheet({track, editor, isOpen, onClose}) {
  const {icon, color} = getTrackAppearance(track);
  const reverbProps = {track, editor, effect: 'Reverb'};
  const delayProps = {track, editor, effect: 'Delay'};
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        icon={icon}
        color={color}
        title={track.name}
        onReset={() => editor.editTrack(track, 'FX reset', DEFAULT_EFFECTS)}
        onClose={onClose}
      />
      <SectionTitle>Mic model</SectionTitle>
      <MicModelPicker
        value={track.micModelId}
        onChange={micModelId =>
          editor.editTrack(track, 'mic model', {micModelId})
        }
      />
      <SheetCard icon="blur" title="Reverb">
        <EffectSlider {...reverbProps} name="Mix" field="reverbMix" />
        <EffectSlider {...reverbProps} name="Size" field="reverbSize" />
      </SheetCard>
      <SheetCard icon="timer-sand" title="Delay">
        <EffectSlider
          {...delayProps}
          name="Time"
          field="delayMs"
          scale={DELAY_TIME_SCALE}
          formatValue={formatMilliseconds}
        />
        <EffectSlider
          {...delayProps}
          name="Feedback"
          field="delayFeedback"
          scale={DELAY_FEEDBACK_SCALE}
        />
        <EffectSlider {...delayProps} name="Mix" field="delayMix" />
      </SheetCard>
    </Sheet>
  );
}
