import {useCallback, useEffect, useState} from 'react';
import {PLANS} from '../../constants/account';
import {useServices} from '../../context/ServicesContext';

const PLAN_ORDER = Object.keys(PLANS);

/**
 * @returns {{plans: {plan: string, price: string}[] | null, loadPlans: () => void}}
 *   `plans` is null while loading, and empty when the store offers none or
 *   cannot be reached.
 */
export function usePlans() {
  const {billing} = useServices();
  const [plans, setPlans] = useState(null);

  const loadPlans = useCallback(async () => {
    setPlans(null);
    const storePlans = await billing.getPlans().catch(() => []);
    setPlans(
      PLAN_ORDER.flatMap(plan => storePlans.filter(item => item.plan === plan)),
    );
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return {plans, loadPlans};
}
