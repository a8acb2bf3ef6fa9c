import {useState} from 'react';
import Button from '../../../common/Button';
import ChipGroup from '../../../common/ChipGroup';
import SectionTitle from '../../../common/SectionTitle';
import Sheet from '../../../common/Sheet';
import {formatExactPosition} from '../../../../utils/mixer/format';
import {
  getClipRange,
  getTakeTiming,
  moveTake,
  trimTake,
} from '../../../../utils/mixer/takeTiming';
import SheetCard from '../SheetCard';
import SheetHeader from '../SheetHeader';
import SheetNote from '../SheetNote';
import StepperRow from '../StepperRow';

const STEP_OPTIONS = [
  {value: 1, label: '1 ms'},
  {value: 10, label: '10 ms'},
  {value: 100, label: '100 ms'},
  {value: 1000, label: '1 s'},
];

/** Nudges and trims a take in exact steps. */
export default function TakeTimingSheet({
  track,
  timeline,
  editor,
  isOpen,
  onClose,
}) {
  const [stepMs, setStepMs] = useState(10);
  const timing = getTakeTiming(track);
  const {startMs} = getClipRange(timing);

  const commitMove = deltaMs =>
    editor.editTrack(
      track,
      'move',
      moveTake(timing, deltaMs, timeline.durationMs),
    );
  const commitTrim = (edge, deltaMs) =>
    editor.editTrack(track, 'trim', trimTake(timing, edge, deltaMs));

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader icon="content-cut" title={track.name} onClose={onClose} />
      <SheetNote>
        You can also drag the take and its edges on the timeline. Trimming never
        erases audio.
      </SheetNote>
      <SectionTitle>Step size</SectionTitle>
      <ChipGroup
        label="Step size"
        options={STEP_OPTIONS}
        value={stepMs}
        onChange={setStepMs}
      />
      <SheetCard>
        <StepperRow
          label="Position"
          valueText={formatExactPosition(startMs)}
          onStep={direction => commitMove(direction * stepMs)}
        />
        <StepperRow
          label="Trim start"
          valueText={formatExactPosition(timing.trimStartMs)}
          onStep={direction => commitTrim('startMs', direction * stepMs)}
        />
        <StepperRow
          label="Trim end"
          valueText={formatExactPosition(timing.trimEndMs)}
          onStep={direction => commitTrim('endMs', -direction * stepMs)}
        />
      </SheetCard>
      <Button
        variant="secondary"
        label="Move to playhead"
        onPress={() => commitMove(timeline.positionMs.get() - startMs)}
      />
    </Sheet>
  );
}
