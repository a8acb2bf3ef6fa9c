import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {PurchaseOutcome} from '../../constants/account';
import {
  purchasePlan,
  restorePurchase,
} from '../../stores/slices/account/thunks';

// The Paywall shows a notice only while the user is not subscribed, so after a
// completed purchase it means that the server refused the receipt.
const UNVERIFIED_NOTICE = {
  tone: 'error',
  title: "We couldn't confirm your subscription",
  message: 'Tap Restore to check again, or send us feedback from the menu.',
};
const NOTICES_BY_OUTCOME = {
  [PurchaseOutcome.Purchased]: UNVERIFIED_NOTICE,
  [PurchaseOutcome.Cancelled]: null,
  [PurchaseOutcome.Pending]: {
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Your plan starts as soon as the store confirms the payment.',
  },
};
const PURCHASE_FAILED_NOTICE = {
  tone: 'error',
  title: "The purchase didn't go through",
  message: 'Check your connection and payment method, then try again.',
};
const NOTHING_TO_RESTORE_NOTICE = {
  title: 'Nothing to restore',
  message: 'This store account has no active Takeapart subscription.',
};
const RESTORE_FAILED_NOTICE = {
  tone: 'error',
  title: "We couldn't restore your purchase",
  message: 'Check your connection, then try again.',
};

/**
 * @returns {{
 *   activity: 'purchasing' | 'restoring' | null,
 *   notice: object | null,
 *   buyPlan: (plan: string) => void,
 *   restorePlan: () => void,
 * }} `notice` holds the Notice props for the last attempt.
 */
export function usePurchase() {
  const dispatch = useDispatch();
  const [state, setState] = useState({activity: null, notice: null});

  async function runActivity(activity, getNotice, failureNotice) {
    setState({activity, notice: null});
    const notice = await getNotice().catch(() => failureNotice);
    setState({activity: null, notice});
  }

  const buyPlan = plan =>
    runActivity(
      'purchasing',
      async () => NOTICES_BY_OUTCOME[await dispatch(purchasePlan(plan))],
      PURCHASE_FAILED_NOTICE,
    );

  const restorePlan = () =>
    runActivity(
      'restoring',
      async () =>
        (await dispatch(restorePurchase()))
          ? UNVERIFIED_NOTICE
          : NOTHING_TO_RESTORE_NOTICE,
      RESTORE_FAILED_NOTICE,
    );

  return {...state, buyPlan, restorePlan};
}
