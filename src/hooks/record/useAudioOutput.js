import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';

/** @returns {'speaker' | 'headphones' | 'bluetooth' | 'other' | null} Null until known. */
export function useAudioOutput() {
  const {audioSession, diagnostics} = useServices();
  const [output, setOutput] = useState(null);

  useEffect(() => {
    const applyRoute = route => setOutput(route.output);
    audioSession.getRoute().then(applyRoute, diagnostics.reportError);
    return audioSession.onRouteChange(applyRoute);
  }, [audioSession, diagnostics]);

  return output;
}
