import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '../../../common/IconButton';
import {colors, spacing} from '../../../../constants/theme';
import MasterMeter from '../MasterMeter';
import PlayButton from './PlayButton';
import styles from './style';
import TempoReadout from './TempoReadout';
import TimeReadout from './TimeReadout';

function ModeButton({isOn, ...buttonProps}) {
  return (
    <IconButton
      {...buttonProps}
      color={isOn ? colors.accentSoft : colors.textSecondary}
      style={isOn && styles.modeOn}
    />
  );
}

/** The bar at the bottom of the Mixer: time, master meter, tempo and buttons. */
export default function Transport({
  project,
  player,
  playerState,
  timeline,
  loopEditor,
  onOpenMetronome,
  onRecord,
}) {
  const insets = useSafeAreaInsets();
  const {isPlaying, isCountingIn} = playerState;
  return (
    <View
      style={[
        styles.transport,
        {paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      <View style={styles.readouts}>
        <TimeReadout timeline={timeline} />
        <MasterMeter player={player} isPlaying={isPlaying} />
        <TempoReadout project={project} isCountingIn={isCountingIn} />
      </View>
      <View style={styles.buttons}>
        <ModeButton
          icon="metronome"
          label={project.metronomeOn ? 'Metronome, on' : 'Metronome'}
          isOn={project.metronomeOn}
          onPress={onOpenMetronome}
        />
        <IconButton
          icon="skip-previous"
          label="Back to start"
          size={30}
          onPress={() => timeline.seekTo(loopEditor.loop?.startMs ?? 0)}
        />
        <PlayButton
          player={player}
          isPlaying={isPlaying}
          countIn={project.countInOn}
        />
        <ModeButton
          icon="repeat"
          label="Loop"
          role="switch"
          aria-checked={loopEditor.loop !== null}
          isOn={loopEditor.loop !== null}
          onPress={loopEditor.toggleLoop}
        />
        <IconButton
          icon="microphone-plus"
          label="Record"
          color={colors.danger}
          onPress={onRecord}
          style={styles.record}
        />
      </View>
    </View>
  );
}
