import {getClipRange, trimTake} from '../../../../utils/mixer/takeTiming';
import EdgeHandle from '../EdgeHandle';

const STEP_MS = 100;

export default function TrimHandle({
  timing,
  draftTiming,
  edge,
  onEdit,
  ...handleProps
}) {
  const previewTrim = deltaMs => {
    'worklet';
    draftTiming.set(trimTake(timing, edge, deltaMs));
  };
  const commitTrim = deltaMs => onEdit('trim', trimTake(timing, edge, deltaMs));

  return (
    <EdgeHandle
      {...handleProps}
      edge={edge}
      timeMs={getClipRange(timing)[edge]}
      onDrag={previewTrim}
      onRelease={commitTrim}
      onStep={direction => commitTrim(direction * STEP_MS)}
    />
  );
}
