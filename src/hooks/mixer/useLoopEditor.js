import {useMemo} from 'react';
import {
  createLoop,
  getLoopRegion,
  setLoopEdge,
  stepLoopEdge,
} from '../../utils/mixer/loop';
import {useSharedDraft} from './useSharedDraft';

/** The first loop covers this fraction of the viewport, so both handles show. */
const NEW_LOOP_RATIO = 0.25;
const STEP_MS = 100;
const EMPTY_RANGE = {startMs: 0, endMs: 0};

/**
 * The loop's edit operations. `loop` is null while the loop is off; `draft` is
 * the shared value that a handle moves and the lanes shade.
 */
export function useLoopEditor({project, loop, beatTimesMs, timeline, editor}) {
  const {durationMs, positionMs, spanMs} = timeline;
  const {snapToBeats} = project;
  const draft = useSharedDraft(loop ?? EMPTY_RANGE);
  const constraints = useMemo(
    () => ({
      durationMs,
      snapTimesMs: snapToBeats && beatTimesMs ? beatTimesMs : [],
    }),
    [durationMs, snapToBeats, beatTimesMs],
  );

  function commitLoop({startMs, endMs}) {
    editor.editSettings('Loop', {
      loopOn: true,
      loopStartMs: startMs,
      loopEndMs: endMs,
    });
  }

  function toggleLoop() {
    if (loop) {
      editor.editSettings('Loop', {loopOn: false});
    } else {
      commitLoop(
        getLoopRegion(project, durationMs) ??
          createLoop(positionMs.get(), NEW_LOOP_RATIO * spanMs, constraints),
      );
    }
  }

  return {
    loop,
    draft,
    constraints,
    canSnap: beatTimesMs !== null,
    snapToBeats,
    commitLoop,
    toggleLoop,
    setSnapToBeats: isOn =>
      editor.editSettings('Snap to beats', {snapToBeats: isOn}),
    stepEdge: (edge, direction) =>
      commitLoop(stepLoopEdge(loop, edge, direction * STEP_MS, constraints)),
    setEdgeAtPlayhead: edge =>
      commitLoop(setLoopEdge(loop, edge, positionMs.get(), constraints)),
  };
}
