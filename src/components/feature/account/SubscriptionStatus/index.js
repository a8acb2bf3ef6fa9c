import {useSelector} from 'react-redux';
import {useServices} from '../../../../context/ServicesContext';
import {selectEntitlement} from '../../../../stores/slices/account/selectors';
import Button from '../../../common/Button';
import ScreenBody from '../../../common/ScreenBody';
import ScreenHeader from '../../../common/ScreenHeader';
import {showToast} from '../../../common/ToastHost';
import Benefits from '../Benefits';
import LegalLinks from '../LegalLinks';
import PlanSummary from '../PlanSummary';

/** The Paywall of a subscriber. */
export default function SubscriptionStatus() {
  const {billing} = useServices();
  const {plan} = useSelector(selectEntitlement);

  async function manageSubscription() {
    try {
      await billing.openManagement(plan);
    } catch {
      showToast({
        tone: 'error',
        title: "Can't open the store",
        message: 'Look for Subscriptions in your store account.',
      });
    }
  }

  return (
    <>
      <ScreenHeader exit="close" />
      <ScreenBody
        footer={
          <>
            <Button
              variant="secondary"
              icon="open-in-new"
              label="Manage or cancel"
              onPress={manageSubscription}
            />
            <LegalLinks />
          </>
        }>
        <Benefits
          title="You're subscribed"
          message="Split and record as much as you like."
        />
        <PlanSummary />
      </ScreenBody>
    </>
  );
}
