import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsForeground} from '../stores/slices/device/selectors';

const REFRESH_INTERVAL_MS = 30_000;

/** The current time, refreshed while the screen is visible, for relative dates. */
export function useNowMs() {
  const [nowMs, setNowMs] = useState(Date.now);
  const isForeground = useSelector(selectIsForeground);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return;
      }
      const refreshTime = () => setNowMs(Date.now());
      refreshTime();
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isForeground]),
  );
  return nowMs;
}
