import RoundButton from '../../../common/RoundButton';
import {showToast} from '../../../common/ToastHost';
import {useServices} from '../../../../context/ServicesContext';

export default function PlayButton({player, isPlaying, countIn}) {
  const {diagnostics} = useServices();

  async function startPlayback() {
    try {
      await player.play({countIn});
    } catch (error) {
      diagnostics.reportError(error);
      showToast({
        tone: 'error',
        title: "Can't play right now",
        message: 'A call or another app may be using the audio. Try again.',
      });
    }
  }

  return isPlaying ? (
    <RoundButton icon="pause" label="Pause" onPress={() => player.pause()} />
  ) : (
    <RoundButton icon="play" label="Play" onPress={startPlayback} />
  );
}
