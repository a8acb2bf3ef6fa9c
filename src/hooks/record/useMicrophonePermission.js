import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {selectIsForeground} from '../../stores/slices/device/selectors';

/**
 * Asks for the microphone once, and checks again on return from Settings.
 *
 * @returns {'checking' | 'requesting' | 'granted' | 'denied'}
 */
export function useMicrophonePermission() {
  const {microphonePermission, diagnostics} = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState('checking');

  useEffect(() => {
    async function requestIfNeeded() {
      if (await microphonePermission.isGranted()) {
        return true;
      }
      setStatus('requesting');
      return microphonePermission.request();
    }
    requestIfNeeded()
      .catch(diagnostics.reportError)
      .then(isGranted => setStatus(isGranted === true ? 'granted' : 'denied'));
  }, [microphonePermission, diagnostics]);

  useEffect(() => {
    if (isForeground && status === 'denied') {
      microphonePermission
        .isGranted()
        .then(isGranted => isGranted && setStatus('granted'))
        .catch(diagnostics.reportError);
    }
  }, [isForeground, status, microphonePermission, diagnostics]);

  return status;
}
