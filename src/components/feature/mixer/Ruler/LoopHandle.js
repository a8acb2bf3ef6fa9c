import {moveLoopEdge} from '../../../../utils/mixer/loop';
import EdgeHandle from '../EdgeHandle';

export default function LoopHandle({timeline, loopEditor, edge, label}) {
  const {loop, draft, constraints, commitLoop, stepEdge} = loopEditor;

  const getDraggedLoop = deltaMs => {
    'worklet';
    return moveLoopEdge(loop, edge, loop[edge] + deltaMs, constraints);
  };
  const previewDrag = deltaMs => {
    'worklet';
    draft.set(getDraggedLoop(deltaMs));
  };

  return (
    <EdgeHandle
      timeline={timeline}
      range={draft}
      edge={edge}
      label={label}
      timeMs={loop[edge]}
      onDrag={previewDrag}
      onRelease={deltaMs => commitLoop(getDraggedLoop(deltaMs))}
      onStep={direction => stepEdge(edge, direction)}
    />
  );
}
