import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {colors} from '../../../../constants/theme';
import {Routes} from '../../../../navigator/config/routeName';
import {
  selectFreeSplitsLeft,
  selectIsSubscribed,
} from '../../../../stores/slices/account/selectors';
import {formatCount} from '../../../../utils/format';
import Chip from '../../../common/Chip';
import styles from './style';

/** Shows the remaining free splits, and opens the Paywall. */
export default function QuotaChip() {
  const navigation = useNavigation();
  const isSubscribed = useSelector(selectIsSubscribed);
  const splitsLeft = useSelector(selectFreeSplitsLeft);
  return (
    <Chip
      icon="lightning-bolt"
      iconColor={colors.accentSoft}
      label={
        isSubscribed
          ? 'Unlimited'
          : `${formatCount(splitsLeft, 'free split')} left`
      }
      onPress={() => navigation.navigate(Routes.Paywall)}
      style={styles.chip}
    />
  );
}
