import Sheet from '../../../common/Sheet';
import {
  formatKey,
  formatSemitones,
  formatSpeed,
} from '../../../../utils/mixer/format';
import {PITCH_SCALE, SPEED_SCALE} from '../../../../utils/mixer/scales';
import SheetHeader from '../SheetHeader';
import SheetNote from '../SheetNote';
import SliderCard from '../SliderCard';

/** Playback speed and pitch, each independent of the other. */
export default function PracticeSheet({project, editor, isOpen, onClose}) {
  const key = project.analysis?.key;

  function formatPitch(semitones) {
    const shift = formatSemitones(semitones);
    return key ? `${formatKey(key, semitones)} · ${shift}` : shift;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        icon="speedometer"
        title="Practice"
        onReset={() =>
          editor.editSettings('Speed and pitch', {speed: 1, pitchSemitones: 0})
        }
        onClose={onClose}
      />
      <SliderCard
        icon="play-speed"
        title="Speed"
        value={project.speed}
        defaultValue={1}
        scale={SPEED_SCALE}
        formatValue={formatSpeed}
        isCentered
        onCommit={speed => editor.editSettings('Speed', {speed})}
      />
      <SliderCard
        icon="music-accidental-sharp"
        title="Pitch"
        value={project.pitchSemitones}
        defaultValue={0}
        scale={PITCH_SCALE}
        formatValue={formatPitch}
        isCentered
        onCommit={pitchSemitones =>
          editor.editSettings('Pitch', {pitchSemitones})
        }
      />
      <SheetNote>
        Recording and export use the original speed and key.
      </SheetNote>
    </Sheet>
  );
}
