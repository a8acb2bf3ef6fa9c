import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_MAX_HEIGHT = 700;

/** Whether a screen should shrink its artwork to keep its controls in view. */
export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_MAX_HEIGHT;
}
