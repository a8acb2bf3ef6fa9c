import {useServices} from '../../../../context/ServicesContext';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import ScreenBody from '../../../common/ScreenBody';
import ScreenHeader from '../../../common/ScreenHeader';

/** @param {{status: 'checking' | 'requesting' | 'denied'}} props */
export default function MicrophoneAccess({status}) {
  const {microphonePermission, diagnostics} = useServices();
  const openSettings = () =>
    microphonePermission.openSettings().catch(diagnostics.reportError);

  return (
    <>
      <ScreenHeader title="Record" exit="close" />
      <ScreenBody>
        {status === 'requesting' && (
          <EmptyState
            icon="microphone-outline"
            title="Allow the microphone"
            message="Takeapart needs it to record you. It listens only while you arm or record."
          />
        )}
        {status === 'denied' && (
          <EmptyState
            icon="microphone-off"
            title="The microphone is off"
            message="Takeapart needs it to record you. Turn on Microphone in Settings, then come back.">
            <Button label="Open Settings" onPress={openSettings} />
          </EmptyState>
        )}
      </ScreenBody>
    </>
  );
}
