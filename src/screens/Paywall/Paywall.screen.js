import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import SubscriptionOffer from '../../components/feature/account/SubscriptionOffer';
import SubscriptionStatus from '../../components/feature/account/SubscriptionStatus';
import {selectIsSubscribed} from '../../stores/slices/account/selectors';

export default function PaywallScreen({navigation, route}) {
  const blockedAction = route.params?.blockedAction;
  const isSubscribed = useSelector(selectIsSubscribed);

  // The screen below resumes the blocked action when it regains focus. Without
  // focus, going back would close the screen that a shared file has opened.
  useFocusEffect(
    useCallback(() => {
      if (isSubscribed && blockedAction) {
        navigation.goBack();
      }
    }, [blockedAction, isSubscribed, navigation]),
  );

  return (
    <Screen>
      {isSubscribed ? (
        <SubscriptionStatus />
      ) : (
        <SubscriptionOffer blockedAction={blockedAction} />
      )}
    </Screen>
  );
}
