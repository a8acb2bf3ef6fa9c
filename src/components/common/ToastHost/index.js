import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {sizes, spacing} from '../../../constants/theme';
import Notice from '../Notice';
import styles from './style';

const TOAST_CONFIG = {
  notice: ({props}) => (
    <View style={styles.toast}>
      <Notice {...props} />
    </View>
  ),
};

/**
 * Shows a Notice over the current screen for a few seconds.
 *
 * @param {{tone?: 'info' | 'success' | 'warning' | 'error', title: string, message?: string}} notice
 */
export function showToast(notice) {
  Toast.show({type: 'notice', props: notice});
  AccessibilityInfo.announceForAccessibility(notice.title);
}

/** Draws toasts below the screen header, which stays reachable. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.touchTarget + spacing.md}
    />
  );
}
