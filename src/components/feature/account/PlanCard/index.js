import {PLANS} from '../../../../constants/account';
import AppText from '../../../common/AppText';
import RadioMark from '../../../common/RadioMark';
import RowText from '../../../common/RowText';
import TouchableCard from '../../../common/TouchableCard';
import styles from './style';

/**
 * @param {object} props
 * @param {import('../../../../services/billing').Plan} props.plan
 * @param {string} props.price As localized by the store.
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export default function PlanCard({plan, price, isSelected, onPress}) {
  const {name, period} = PLANS[plan];
  return (
    <TouchableCard
      role="radio"
      aria-label={`${name}, ${price} every ${period}`}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <RadioMark isSelected={isSelected} />
      <RowText title={name} description={`Billed every ${period}`} />
      <AppText variant="title">{price}</AppText>
    </TouchableCard>
  );
}
