import {format} from 'date-fns/format';
import {useSelector} from 'react-redux';
import {PLANS} from '../../../../constants/account';
import {
  selectEntitlement,
  selectFreeRecordingsLeft,
  selectFreeSplitsLeft,
} from '../../../../stores/slices/account/selectors';
import {formatCount} from '../../../../utils/format';
import Card from '../../../common/Card';
import Row from '../../../common/Row';

/** The current plan, with its paid period or what is left of the free quota. */
export default function PlanSummary() {
  const {active, plan, expiresAt} = useSelector(selectEntitlement);
  const splits = formatCount(useSelector(selectFreeSplitsLeft), 'split');
  const recordings = formatCount(
    useSelector(selectFreeRecordingsLeft),
    'recording',
  );

  return (
    <Card accessible>
      {active ? (
        <Row
          icon="lightning-bolt"
          title={`${PLANS[plan].name} plan`}
          description={
            expiresAt ? `Paid until ${format(expiresAt, 'MMM d, y')}` : 'Active'
          }
        />
      ) : (
        <Row
          icon="gift-outline"
          title="Free plan"
          description={`${splits} and ${recordings} left`}
        />
      )}
    </Card>
  );
}
