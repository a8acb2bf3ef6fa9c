import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useStore} from 'react-redux';
import {Routes} from '../../navigator/config/routeName';
import {selectIsWithinQuota} from '../../stores/slices/account/selectors';

/**
 * @returns {(actionKind: 'split' | 'recording', action: () => void) => void}
 *   Runs `action` now when the quota allows it. Otherwise opens the Paywall,
 *   and runs `action` on return if the user subscribed.
 */
export function useQuotaGate() {
  const navigation = useNavigation();
  const store = useStore();
  const blockedRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const blocked = blockedRef.current;
      blockedRef.current = null;
      if (
        blocked &&
        selectIsWithinQuota(store.getState(), blocked.actionKind)
      ) {
        blocked.action();
      }
    }, [store]),
  );

  return useCallback(
    (actionKind, action) => {
      if (selectIsWithinQuota(store.getState(), actionKind)) {
        action();
      } else {
        blockedRef.current = {actionKind, action};
        navigation.navigate(Routes.Paywall, {blockedAction: actionKind});
      }
    },
    [navigation, store],
  );
}
