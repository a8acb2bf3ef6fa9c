import {useState} from 'react';
import {createTapTempo} from '../../../../audio/playback/tapTempo';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import SwitchRow from '../../../common/SwitchRow';
import {DEFAULT_BPM} from '../../../../constants/mix';
import {formatBpm} from '../../../../utils/mixer/format';
import {BPM_SCALE} from '../../../../utils/mixer/scales';
import {getDetectedBpm, getMetronomeBpm} from '../../../../utils/mixer/tempo';
import SheetCard from '../SheetCard';
import SheetHeader from '../SheetHeader';
import SliderCard from '../SliderCard';
import TempoSource from './TempoSource';

export default function MetronomeSheet({project, editor, isOpen, onClose}) {
  const [registerTap] = useState(createTapTempo);
  const setManualBpm = bpm => editor.editSettings('Tempo', {bpm});

  function handleTap() {
    const bpm = registerTap(Date.now());
    if (bpm !== null) {
      setManualBpm(bpm);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader icon="metronome" title="Metronome" onClose={onClose} />
      <SheetCard>
        <SwitchRow
          icon="volume-high"
          title="Click"
          description="Never part of an export"
          value={project.metronomeOn}
          onChange={metronomeOn =>
            editor.editSettings('Metronome', {metronomeOn})
          }
        />
      </SheetCard>
      <SheetCard>
        <SwitchRow
          icon="timer-play-outline"
          title="Count-in"
          description="4 beats before playback"
          value={project.countInOn}
          onChange={countInOn => editor.editSettings('Count-in', {countInOn})}
        />
      </SheetCard>
      <SliderCard
        icon="music-note-quarter"
        title="Tempo"
        value={Math.round(getMetronomeBpm(project))}
        defaultValue={Math.round(getDetectedBpm(project) ?? DEFAULT_BPM)}
        scale={BPM_SCALE}
        formatValue={formatBpm}
        onCommit={setManualBpm}
      />
      <TempoSource project={project} editor={editor} />
      <Button
        variant="secondary"
        icon="gesture-tap"
        label="Tap tempo"
        onPress={handleTap}
      />
    </Sheet>
  );
}
