import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {sizes} from '../../../../constants/theme';
import {useLoopEditor} from '../../../../hooks/mixer/useLoopEditor';
import {useMixEditor} from '../../../../hooks/mixer/useMixEditor';
import {useMixerPlayback} from '../../../../hooks/mixer/useMixerPlayback';
import {useTimeline} from '../../../../hooks/mixer/useTimeline';
import {useTrackSelection} from '../../../../hooks/mixer/useTrackSelection';
import {useLayoutWidth} from '../../../../hooks/useLayoutWidth';
import LaneList from '../LaneList';
import MixerHeader from '../MixerHeader';
import MixerPanels from '../MixerPanels';
import {Panel} from '../panels';
import PresetBar from '../PresetBar';
import Transport from '../Transport';
import styles from './style';

/** Below this width, at the default text size, two labels are abbreviated. */
const NARROW_WIDTH = 360;

/**
 * The Mixer of a project that has at least one track.
 *
 * @param {object} props
 * @param {(startMs: number) => void} props.onRecord
 * @param {(trackId: string) => void} props.onExport
 */
export default function MixerWorkspace({project, tracks, onRecord, onExport}) {
  const window = useWindowDimensions();
  const [measuredWidth, handleLayout] = useLayoutWidth();
  const width = measuredWidth || window.width;
  const isNarrow = width / window.fontScale < NARROW_WIDTH;

  const {player, playerState, beatTimesMs, durationMs, loop} = useMixerPlayback(
    project,
    tracks,
  );
  const editor = useMixEditor(project.id, player);
  const timeline = useTimeline({
    player,
    isPlaying: playerState.isPlaying,
    durationMs,
    width: width - 2 * sizes.gutter,
  });
  const loopEditor = useLoopEditor({
    project,
    loop,
    beatTimesMs,
    timeline,
    editor,
  });
  const {selectedTrack, lastSelectedId, selectTrack} =
    useTrackSelection(tracks);
  const [panel, setPanel] = useState(null);

  return (
    <View onLayout={handleLayout} style={styles.workspace}>
      <MixerHeader
        project={project}
        isNarrow={isNarrow}
        onExport={() => onExport(selectedTrack.id)}
      />
      <PresetBar
        project={project}
        tracks={tracks}
        editor={editor}
        isNarrow={isNarrow}
        onOpenPractice={() => setPanel(Panel.Practice)}
      />
      <LaneList
        tracks={tracks}
        selectedTrack={selectedTrack}
        missingTrackIds={playerState.missingTrackIds}
        timeline={timeline}
        editor={editor}
        loopEditor={loopEditor}
        onSelectTrack={selectTrack}
        onOpenPanel={setPanel}
      />
      <Transport
        project={project}
        player={player}
        playerState={playerState}
        timeline={timeline}
        loopEditor={loopEditor}
        onOpenMetronome={() => setPanel(Panel.Metronome)}
        onRecord={() => onRecord(Math.round(player.getPositionMs()))}
      />
      <MixerPanels
        panel={panel}
        onChangePanel={setPanel}
        project={project}
        trackId={lastSelectedId}
        timeline={timeline}
        editor={editor}
        loopEditor={loopEditor}
      />
    </View>
  );
}
