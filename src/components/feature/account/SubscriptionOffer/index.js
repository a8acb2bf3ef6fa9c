import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  FREE_RECORDING_COUNT,
  FREE_SPLIT_COUNT,
  PLANS,
} from '../../../../constants/account';
import {colors} from '../../../../constants/theme';
import {usePlans} from '../../../../hooks/account/usePlans';
import {usePurchase} from '../../../../hooks/account/usePurchase';
import {selectIsSubscriptionExpired} from '../../../../stores/slices/account/selectors';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Notice from '../../../common/Notice';
import ScreenBody from '../../../common/ScreenBody';
import ScreenHeader from '../../../common/ScreenHeader';
import Touchable from '../../../common/Touchable';
import Benefits from '../Benefits';
import LegalLinks from '../LegalLinks';
import PlanCard from '../PlanCard';
import styles from './style';

function describeQuota(blockedAction, isExpired) {
  if (isExpired) {
    return 'Your subscription has ended.';
  }
  if (blockedAction === 'split') {
    return `You've used your ${FREE_SPLIT_COUNT} free splits.`;
  }
  if (blockedAction === 'recording') {
    return `You've used your ${FREE_RECORDING_COUNT} free recordings.`;
  }
  return `The free plan includes ${FREE_SPLIT_COUNT} splits and ${FREE_RECORDING_COUNT} recordings.`;
}

function PlanList({plans, selectedIndex, onSelect}) {
  if (!plans) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator color={colors.accent} />
        <AppText color={colors.textSecondary}>Loading plans…</AppText>
      </Card>
    );
  }
  if (plans.length === 0) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="Plans aren't available right now"
        message="We can't reach the store. Check your connection."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(({plan, price}, index) => (
        <PlanCard
          key={plan}
          plan={plan}
          price={price}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

/**
 * The Paywall of a user who is not subscribed.
 *
 * @param {{blockedAction?: 'split' | 'recording'}} props
 */
export default function SubscriptionOffer({blockedAction}) {
  const isExpired = useSelector(selectIsSubscriptionExpired);
  const {plans, loadPlans} = usePlans();
  const {activity, notice, buyPlan, restorePlan} = usePurchase();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selected = plans?.[selectedIndex];

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {plans?.length === 0 && <Button label="Try again" onPress={loadPlans} />}
      {selected && (
        <Button
          label={`Subscribe for ${selected.price} a ${PLANS[selected.plan].period}`}
          isLoading={activity === 'purchasing'}
          disabled={activity === 'restoring'}
          onPress={() => buyPlan(selected.plan)}
        />
      )}
      <LegalLinks />
    </>
  );

  return (
    <>
      <ScreenHeader exit="close">
        <Touchable
          disabled={activity !== null}
          onPress={restorePlan}
          style={styles.restore}>
          <AppText variant="bodyStrong">
            {activity === 'restoring' ? 'Restoring…' : 'Restore'}
          </AppText>
        </Touchable>
      </ScreenHeader>
      <ScreenBody footer={footer}>
        <Benefits
          title={'Split and record\nwithout limits'}
          message={`${describeQuota(blockedAction, isExpired)}\nPlayback, mixing and export always stay free.`}
        />
        <PlanList
          plans={plans}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ScreenBody>
    </>
  );
}
