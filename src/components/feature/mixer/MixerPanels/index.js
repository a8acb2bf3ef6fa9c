import {useSelector} from 'react-redux';
import RenameDialog from '../../../common/RenameDialog';
import {selectTrack} from '../../../../stores/slices/tracks/selectors';
import EffectsSheet from '../EffectsSheet';
import LoopSheet from '../LoopSheet';
import MetronomeSheet from '../MetronomeSheet';
import {Panel} from '../panels';
import PracticeSheet from '../PracticeSheet';
import TakeTimingSheet from '../TakeTimingSheet';
import TrackMenuSheet from '../TrackMenuSheet';

/**
 * Every sheet and dialog of the Mixer; `panel` names the open one, if any.
 * `trackId` may name a deleted take, whose menu is still animating out.
 */
export default function MixerPanels({
  panel,
  onChangePanel,
  project,
  trackId,
  timeline,
  editor,
  loopEditor,
}) {
  const track = useSelector(state => selectTrack(state, trackId));
  const getPanelProps = name => ({
    isOpen: panel === name,
    onClose: () => onChangePanel(null),
  });

  return (
    <>
      <EffectsSheet
        {...getPanelProps(Panel.Effects)}
        track={track}
        editor={editor}
      />
      <TrackMenuSheet
        {...getPanelProps(Panel.TrackMenu)}
        track={track}
        editor={editor}
        onOpenPanel={onChangePanel}
      />
      <RenameDialog
        {...getPanelProps(Panel.Rename)}
        title="Rename track"
        name={track.name}
        onRename={name => editor.editTrack(track, 'rename', {name})}
      />
      <TakeTimingSheet
        {...getPanelProps(Panel.TakeTiming)}
        track={track}
        timeline={timeline}
        editor={editor}
      />
      <MetronomeSheet
        {...getPanelProps(Panel.Metronome)}
        project={project}
        editor={editor}
      />
      <PracticeSheet
        {...getPanelProps(Panel.Practice)}
        project={project}
        editor={editor}
      />
      {loopEditor.loop && (
        <LoopSheet {...getPanelProps(Panel.Loop)} loopEditor={loopEditor} />
      )}
    </>
  );
}
